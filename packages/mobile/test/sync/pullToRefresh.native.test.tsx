// A browser has no pull to refresh, so the browser tests cannot cover it.
import { expect, jest, test } from '@jest/globals';
import type { Session, UserProfile } from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { SessionList } from '../../src/components/history/SessionList';
import type { Send } from '../../src/services/api/http';
import { createUserApi } from '../../src/services/api/userApi';
import { sync } from '../../src/services/sync/instance';
import { NO_FILTERS } from '../../src/state/historyFilters/historyFiltersSlice';
import { store } from '../../src/state/store';
import { connectSync } from '../../src/state/sync/connectSync';
import { lightTheme } from '../../src/styles/theme';
import { detailsFor } from './recordings';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-network', () => ({ addNetworkStateListener() {}, getNetworkStateAsync: async () => ({ isConnected: true }) }));
jest.mock('../../src/services/crash/instance', () => ({ crashReporter: { record() {} } }));
jest.mock('expo-router', () => ({}));
jest.mock('expo-router/react-navigation', () => ({}));
jest.useFakeTimers();

test('pulling History down brings a delete made on another phone', async () => {
    const session: Partial<Session> = { ...detailsFor('batter'), ...sessionTotals([]), revision: 1, missedDeliveries: 0 };
    let page = { items: [session], deletedIds: [] as unknown[], cursor: 'latest', hasMore: false };
    const send = (async ({ url }) => ({ data: url === '/sessions' ? page : { items: [] } })) as Send;
    connectSync(store.dispatch);
    await sync.open({ id: 'batter', role: 'player', displayName: 'Sample Batter' } as UserProfile, createUserApi(send));
    await sync.refresh();
    render(
        <Provider store={store}>
            <PaperProvider theme={lightTheme}>
                <SessionList
                    scope={{ playerId: 'batter' }}
                    filters={NO_FILTERS}
                    onFiltersChange={() => {}}
                    empty={<Text>none</Text>}
                />
            </PaperProvider>
        </Provider>
    );
    await screen.findByText('All');
    expect(screen.queryByText('none')).toBeNull();

    page = { ...page, items: [], deletedIds: [session.id] };
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await screen.findByText('none');
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
