// The app's own services, store and History list, over fakes of the phone's native side and a scripted server.
import { beforeAll, expect, jest, test } from '@jest/globals';
import type { Session, UserProfile } from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { AppState, RefreshControl, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { SessionList } from '../../src/components/history/SessionList';
import { SyncPill } from '../../src/components/sync/SyncPill';
import type { Send } from '../../src/services/api/http';
import { createUserApi } from '../../src/services/api/userApi';
import { sync } from '../../src/services/sync/instance';
import { NO_FILTERS } from '../../src/state/historyFilters/historyFiltersSlice';
import { store } from '../../src/state/store';
import { connectSync } from '../../src/state/sync/connectSync';
import { lightTheme } from '../../src/styles/theme';
import { detailsFor } from './recordings';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('../../src/services/crash/instance', () => ({ crashReporter: { record() {} } }));
jest.mock('expo-router', () => ({}));
jest.mock('expo-router/react-navigation', () => ({}));
jest.useFakeTimers();

const profile = { id: 'batter', role: 'player', displayName: 'Sample Batter' } as UserProfile;

/** It never answers a held request, so each test shows that its own trigger brought the change. */
const server = {
    revision: 0,
    sessions: [] as Partial<Session>[],
    isHung: false,
    open: [] as AxiosRequestConfig[],
    add(label: string) {
        const revision = ++this.revision;
        this.sessions.push({ ...detailsFor('batter', { label }), ...sessionTotals([]), revision, missedDeliveries: 0 });
    },
};
const unanswered = () => server.open.filter(({ signal }) => !signal?.aborted);

const send = (async (request) => {
    const { revision, sessions } = server;
    if (server.isHung || request.data.waitSec) return new Promise(() => server.open.push(request));
    const version = String(revision);
    const account = request.data.version === version ? null : { epoch: 'first', revision, profile, links: [], roster: [] };
    if (request.url === '/sync/pull') return { data: { version, account, deletedPlayerIds: [], clockErrorMs: 0 } };
    return {
        data: { pages: [{ playerId: 'batter', page: { items: sessions, deletedIds: [], cursor: version, hasMore: false } }] },
    };
}) as Send;

async function tell(addListener: jest.Mock, event: unknown) {
    await act(async () => {
        for (const call of addListener.mock.calls) call.at(-1)(event);
    });
}
const setAppState = (state: string) => tell(AppState.addEventListener, state);
const setConnected = (isConnected: boolean) => tell(addNetworkStateListener, { isConnected });
const pullDown = () => act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

beforeAll(async () => {
    server.add('First');
    connectSync(store.dispatch);
    await sync.open(profile, createUserApi(send), async () => {});
    await sync.refresh();
});

async function showHistory() {
    render(
        <Provider store={store}>
            <PaperProvider theme={lightTheme}>
                <SyncPill />
                <SessionList scope={{ playerId: 'batter' }} filters={NO_FILTERS} onFiltersChange={() => {}} empty={<Text />} />
            </PaperProvider>
        </Provider>
    );
    await screen.findByText('All');
    await screen.findByText('Synced');
}

const TRIGGERS: [string, () => Promise<unknown>][] = [
    ['pulling History down', pullDown],
    ['coming to the foreground', () => setAppState('background').then(() => setAppState('active'))],
    ['reconnecting', () => setConnected(false).then(() => setConnected(true))],
];

const labelsOnPhone = async () =>
    sync.read([], (sql) => sql.getAllAsync<{ label: string }>("SELECT summary ->> '$.label' AS label FROM sessions", []));

test.each(TRIGGERS)('%s brings what another phone sent, past a request that hangs', async (label, trigger) => {
    await showHistory();
    server.isHung = true;
    await act(async () => void sync.refresh());
    await act(() => jest.advanceTimersByTimeAsync(3000));
    await screen.findByText('Syncing');
    const [hung] = unanswered();

    server.isHung = false;
    server.add(label);
    await trigger();
    await screen.findByText('Synced');
    expect(await labelsOnPhone()).toContainEqual({ label });
    expect(hung.signal?.aborted).toBe(true);
    await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
});

test('one request is held while the app is on the screen, and none in the background', async () => {
    await showHistory();
    await waitFor(() => expect(unanswered()).toMatchObject([{ data: { waitSec: 240, beatSec: 5 } }]));
    await setAppState('inactive');
    expect(unanswered()).toHaveLength(1);
    await setAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(unanswered()).toEqual([]);
});

test('nothing is asked for while sync is held, and all of it once it is let go', async () => {
    await setAppState('background');
    server.add('Sent during the launch');
    const letGo = sync.hold();
    await setAppState('active');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(await labelsOnPhone()).not.toContainEqual({ label: 'Sent during the launch' });

    await act(async () => letGo());
    await waitFor(async () => expect(await labelsOnPhone()).toContainEqual({ label: 'Sent during the launch' }));
});
