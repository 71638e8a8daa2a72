import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import type { UserProfile } from '@cricket/shared/contract';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { recordingStore } from '../../src/db/instance';
import { ApiError } from '../../src/services/api/apiError';
import { createUserApi } from '../../src/services/api/userApi';
import { sync } from '../../src/services/sync/instance';
import { localData } from '../../src/state/localData';
import { useSessionsQuery } from '../../src/state/sessions/sessionQueries';
import { connectSync } from '../../src/state/sync/connectSync';
import { syncSlice } from '../../src/state/sync/syncSlice';
import { detailsFor, progress } from './recordings';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-network', () => ({ addNetworkStateListener() {}, getNetworkStateAsync: async () => ({ isConnected: false }) }));
jest.mock('../../src/services/crash/instance', () => ({ crashReporter: { record() {} } }));

beforeAll(() => void jest.useFakeTimers());
afterAll(() => void jest.useRealTimers());

const offline = createUserApi(() => Promise.reject(new ApiError('unreachable', 'No reply')));
const open = (id: string) => act(() => sync.open({ id, role: 'player', displayName: id } as UserProfile, offline, async () => {}));

function Labels() {
    const { data } = useSessionsQuery({ limit: 10 });
    return <Text>{data ? data.map((session) => session.label).join() || 'none' : 'loading'}</Text>;
}

test('a mounted list follows writes and changes of account', async () => {
    const store = configureStore({
        reducer: { localData: localData.reducer, sync: syncSlice.reducer },
        middleware: (defaults) => defaults().concat(localData.middleware),
    });
    connectSync(store.dispatch);
    render(
        <Provider store={store}>
            <Labels />
        </Provider>
    );
    await open('batter');
    await screen.findByText('none');

    const details = detailsFor('batter');
    await recordingStore.begin(details, progress);
    await act(() => recordingStore.complete(details.id, 1000));
    await screen.findByText('Nets');
    expect(store.getState().sync).toMatchObject({ online: false, pending: 1 });

    await open('bowler');
    await screen.findByText('none');
    await open('batter');
    await screen.findByText('Nets');
    await act(() => sync.deleteSession(details.id));
    await screen.findByText('none');
    await act(() => sync.close('batter', 'nothing'));
});
