import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SessionInsights } from '../../src/components/summary/SessionInsights';

jest.mock('../../src/services/crash/instance', () => ({ crashReporter: { record: jest.fn() } }));
jest.mock('../../src/services/sync/instance', () => ({
    sync: { requestInsights: async () => ({ items: [{ id: 'card', text: 'An old finding' }] }) },
}));
jest.mock('../../src/state/sessions/sessionQueries', () => ({ useInsightsQuery: () => ({ data: [] }) }));
jest.mock('../../src/state/store', () => ({ useAppSelector: () => true }));
jest.mock('../../src/components/common', () => ({
    ...jest.requireActual('../../src/components/common/useAttempt'),
    ActionButton: jest.requireActual('react-native').Text,
}));
jest.mock('../../src/components/insights/InsightCard', () => {
    const { Text } = jest.requireActual('react-native');
    return { InsightCard: ({ insight }) => <Text>{insight.text}</Text> };
});

test('a session too old for the list of cards shows those asked for, until it is corrected', async () => {
    const session = { id: 'old', type: 'batting', stored: true, eventCount: 12 };
    render(<SessionInsights session={session} canAsk />);
    fireEvent.press(screen.getByText('Get insights'));
    expect(await screen.findByText('An old finding')).toBeTruthy();
    screen.rerender(<SessionInsights session={{ ...session, eventCount: 11 }} canAsk />);
    expect(screen.queryByText('An old finding')).toBeNull();
});
