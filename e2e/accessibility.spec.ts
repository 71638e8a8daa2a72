import { addJunior, bowlingSession, createSquad, newCredentials } from './support/api';
import { EXPORTS, simulatedNets } from '../packages/shared/test/support/exports';
import { chooseFiles } from './support/files';
import { APP_ROUTES, auditor } from './support/audit';
import {
    button,
    choosePlayer,
    connectSensor,
    expect,
    field,
    openTab,
    playerOption,
    playerRows,
    sessionRows,
    shown,
    signIn,
    swing,
    test,
    text,
} from './support/fixtures';
import { storeStrokes } from './support/swings';

const dialog = (page, name) => page.getByRole('dialog', { name });

const smallTargets = (page) =>
    shown(page.locator('button, input, textarea, [role=button], [role=radio], [role=tab]')).evaluateAll((targets) =>
        targets
            .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
            .map((target) => target.ariaLabel ?? target.textContent)
    );

/** A coach and a player with a risk, the model's cards and a note, so that each kind of card is drawn. */
async function busySquad(server) {
    const { coach, players } = await createSquad(server.url, ['Sample Player', 'Sample Newcomer']);
    const sessions = [9, 7, 5, 3, 2].map((daysAgo) => bowlingSession(daysAgo, 6, 57 - daysAgo));
    const latest = { ...bowlingSession(1, 6), missedDeliveries: 60 };
    for (const session of [...sessions, latest]) await players[0].api('/sessions', session);
    await coach.api(`/sessions/${latest.id}/notes`, { id: crypto.randomUUID(), text: 'Sample note' });
    return { coach, player: players[0] };
}

async function newcomer({ page, audit, tap }) {
    const { email, password } = newCredentials();
    await page.goto('/');
    await audit('Welcome', button(page, 'Create account'));
    await tap('Privacy');
    await audit('Privacy', text(page, 'What is collected'));
    await tap('Back');
    await tap('Sign in');
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await tap('Sign in');
    await audit('Sign in, refused', shown(page.getByRole('alert')));
    await tap('Forgot password?');
    await field(page, 'Email').fill(email);
    await audit('Reset', button(page, 'Get a code'));
    await tap('Get a code');
    await audit('Reset, with a code', field(page, 'Reset code'));
    await page.goto('/sign-up');
    await tap('Create account');
    await audit('Sign up, with errors', text(page, 'Enter your email'));
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await tap('Create account');
    await field(page, 'Display name').fill('Sample Player');
    await shown(page.getByRole('radio', { name: 'Bowling', exact: true })).click();
    await audit('Profile setup', field(page, 'Overs in a usual week'));
    await tap('Save profile');
    await audit('Home, empty', text(page, 'No sessions yet'));
    await openTab(page, 'History');
    await audit('History, empty', page.getByRole('heading', { name: 'History' }));
}

async function playerReading({ page, server, audit, tap }) {
    await signIn(page, (await busySquad(server)).player.credentials);
    await audit('Home', text(page, 'Injury risk'));
    await tap('Plan and limits');
    await tap('Set a weekly target');
    await field(page, 'Overs a week').fill('15');
    await audit('Weekly target', dialog(page, 'Weekly target'));
    await tap('Save target');
    await audit('Plan and limits', page.getByTestId('plan-chart'));
    await tap('Set limits');
    await audit('Bowling limits', dialog(page, 'Bowling limits'));
    await tap('Cancel');
    await tap('Back');
    await tap('Add overs');
    await field(page, 'Sample Player, spell 1').fill('7.8');
    await tap('Save overs');
    await audit('Add overs, refused', text(page, 'An over has 6 balls'));
    await tap('Back');
    await tap('Leave');
    await openTab(page, 'Insights');
    await shown(page.getByRole('button', { name: /^Based on/ }))
        .last()
        .click();
    await audit('Insights', page.getByRole('heading', { name: 'Insights' }));
    await openTab(page, 'History');
    await tap('Filter by date');
    await audit('History', sessionRows(page).first());
    await sessionRows(page).first().click();
    await audit('Summary', page.getByTestId('note'));
    await tap('Add note');
    await audit('New note', dialog(page, 'New note'));
    await tap('Cancel');
    await tap('Edit session');
    await audit('Edit session', dialog(page, 'Edit session'));
    await tap('Cancel');
    await tap('Delete session');
    await audit('Delete session', dialog(page, /delete/i));
}

async function playerReplaying({ page, server, audit, tap }) {
    const [{ api, credentials }] = (await createSquad(server.url, ['Sample Batter'])).players;
    for (const daysAgo of [4, 3, 2, 1]) await storeStrokes(api, daysAgo, { balls: 3, typicalDps: daysAgo > 1 ? 1200 : 1500 });
    await signIn(page, credentials);
    await openTab(page, 'History');
    await tap('Measure');
    await audit('Choose a measure', dialog(page, 'Show the trend of'));
    await tap('Cancel');
    await sessionRows(page).first().click();
    await audit('Summary, with a verdict', page.getByTestId('verdict'));
    await page.getByTestId('event-chart').click();
    await audit('A swing', page.getByTestId('swing-scene'));
    await page.getByRole('button', { name: /^Ghost/ }).click();
    await audit('Choose a ghost', dialog(page, 'Compare with'));
}

async function playerSettings({ page, server, audit, tap }) {
    await signIn(page, (await busySquad(server)).player.credentials);
    await openTab(page, 'Settings');
    await audit('Settings', button(page, 'Revoke'));
    await tap('Revoke');
    await audit('Revoke', dialog(page, /Unlink/));
    await tap('Cancel');
    await tap('Delete account');
    await audit('Delete account', dialog(page, 'Delete your account?'));
    await tap('Keep my account');
    await tap('Change email');
    await audit('Change email', field(page, 'New email'));
    await tap('Back');
    await tap('Change password');
    await audit('Change password', field(page, 'Current password'));
    await tap('Back');
    await page.getByTestId('open-profile').click();
    await audit('Profile', text(page, 'Personal bests'));
    await tap('Edit profile');
    await audit('Edit profile', field(page, 'Display name'));
}

async function coachReading({ page, server, audit, tap }) {
    await signIn(page, (await busySquad(server)).coach.credentials);
    await audit('Home', playerRows(page).first());
    await openTab(page, 'Players');
    await audit('Players', field(page, 'Search players'));
    await tap('Link player');
    await audit('Link player', dialog(page, 'Link player'));
    await tap('Cancel');
    await playerRows(page).filter({ hasText: 'Sample Player' }).last().click();
    await audit('A player', text(page, 'Weekly workload'));
    await sessionRows(page).first().click();
    await audit('A player’s Summary', page.getByTestId('note'));
    await page.goto('/overs/match');
    await audit('Match overs', field(page, 'Sample Newcomer, spell 1'));
    await page.setViewportSize({ width: 1180, height: 820 });
    await page.goto('/settings');
    await audit('Settings, on a tablet', button(page, 'Sign out'));
    await page.getByTestId('open-profile').click();
    await audit('Profile', text(page, 'Balls bowled'));
}

async function coachRecording({ page, server, audit, tap }) {
    await signIn(page, (await busySquad(server)).coach.credentials);
    await tap('Devices');
    await tap('More');
    await audit('Simulator', dialog(page, 'Simulator'));
    await text(page, 'Bluetooth off').click();
    await audit('Bluetooth off', button(page, 'Settings'));
    await page.reload();
    await connectSensor(page);
    await audit('Devices', button(page, 'Choose player'));
    await tap('Check sensor');
    await audit('Check sensor', text(page, 'Now turn it over'));
    await tap('Cancel');
    await page
        .getByRole('button', { name: /^Details of/ })
        .first()
        .click();
    await audit('A sensor’s details', field(page, 'Name'));
    await tap('Done');
    await text(page, 'Which sensor?').click();
    await audit('Which sensor?', text(page, 'Our pick'));
    await tap('Back');
    await text(page, 'Import a recording').click();
    await audit('Import a recording', button(page, 'Choose files'));
    await chooseFiles(page, EXPORTS.plain([...simulatedNets(1)]));
    await audit('A recording that was read', field(page, 'Date'));
    await tap('Back');
    await tap('Edit');
    await choosePlayer(page, 'Sample Player');
    await audit('Session setup', button(page, 'Continue'));
    await tap('Continue');
    await swing(page, 1);
    await audit('Live', page.getByTestId('live-speed'));
    await tap('End');
    await audit('End', dialog(page, 'End this session?'));
    await tap('Change player');
    await audit('Change player', dialog(page, 'Change player'));
    await tap('Cancel');
    await tap('Cancel');
    await tap('Back to the app');
    await audit('Home, while recording', page.getByTestId('recording-bar'));
    await page.reload();
    await audit('Unfinished session', dialog(page, 'Unfinished session'));
    await tap('Finish');
    await audit('Summary, with Next player', button(page, 'Next player'));

    await page.goto('/nets');
    await tap('Choose players');
    await playerOption(page, 'Sample Player').click();
    await tap('Done');
    await audit('Nets', page.getByTestId('net-place'));
    await tap('Start nets');
    await tap('+1 ball for Sample Player');
    await audit('Live, a net', page.getByTestId('net-tile'));
    await tap('Options for Sample Player');
    await audit('A player’s options', button(page, 'Leave the net'));
    await tap('Done');
    await page.getByTestId('tile-speed').click();
    await audit('A player’s board', button(page, 'Back to the net'));
    await tap('Back to the net');
    await tap('End nets');
    await tap('End all sessions');
    await audit('Nets summary', page.getByTestId('net-result'));
}

async function coachManaging({ page, server, audit, tap }) {
    const { coach } = await busySquad(server);
    await coach.api('/sessions', { ...bowlingSession(1, 54), playerId: await addJunior(coach, 'Sample Junior') });
    await signIn(page, coach.credentials);
    await openTab(page, 'Players');
    const phone = page.viewportSize();
    await page.setViewportSize({ width: 1024, height: 768 });
    await audit('Players, on a tablet', text(page, 'Balls a day'));
    await page.setViewportSize(phone);
    await tap('Add player');
    await audit('Add player', field(page, 'Month of birth'));
    await tap('Paste a list of names');
    await field(page, 'Names').fill('U13 squad\nSample One 3/2014\nSample Two');
    await audit('Add a list', field(page, 'Names'));
    await tap('Check the names');
    await audit('Add a list, the names', field(page, 'Name 2'));
    await tap('Back');
    await tap('Leave');
    await playerRows(page).filter({ hasText: 'Sample Junior' }).last().click();
    await tap('Hand over');
    await tap('Get a code');
    await audit('Hand over', page.getByTestId('handover-code'));
    await tap('Done');
    await tap('Edit player');
    await audit('Edit player', button(page, 'Delete player'));
}

const WALKS = [
    {
        who: 'a newcomer',
        walk: newcomer,
        routes: ['/welcome', '/privacy', '/sign-in', '/reset', '/sign-up', '/profile-setup', '/', '/history'],
    },
    {
        who: 'a player reading',
        walk: playerReading,
        routes: ['/', '/overs/[id]', '/insights', '/history', '/session/[id]', '/workload/[id]'],
    },
    { who: 'a player replaying', walk: playerReplaying, routes: ['/history', '/session/[id]', '/swing/[id]'] },
    {
        who: 'a player in Settings',
        walk: playerSettings,
        routes: ['/settings', '/change-email', '/change-password', '/profile', '/edit-profile'],
    },
    {
        who: 'a coach reading',
        walk: coachReading,
        routes: ['/', '/players', '/player/[id]', '/session/[id]', '/overs/match', '/settings', '/profile'],
    },
    {
        who: 'a coach with juniors',
        walk: coachManaging,
        routes: ['/players', '/add-player', '/add-players', '/player/[id]', '/edit-player/[id]'],
    },
    {
        who: 'a coach recording',
        walk: coachRecording,
        routes: [
            '/devices',
            '/which-sensor',
            '/import',
            '/session/setup',
            '/session/live',
            '/nets',
            '/nets/board',
            '/nets/summary',
            '/',
            '/session/[id]',
        ],
    },
];

for (const { who, walk, routes } of WALKS) {
    test(`axe finds no serious fault, and no target is under 44, for ${who}`, async ({ page, server }) => {
        const { audit, visited } = auditor(page);
        const auditWithTargets = async (name, landmark) => {
            await audit(name, landmark);
            expect.soft(await smallTargets(page), name).toEqual([]);
        };
        await walk({ page, server, audit: auditWithTargets, tap: (name) => button(page, name).click() });
        expect(visited).toEqual(new Set(routes));
    });
}

test('the walks visit every route of the app', () => {
    expect(new Set(WALKS.flatMap(({ routes }) => routes))).toEqual(new Set(APP_ROUTES));
});
