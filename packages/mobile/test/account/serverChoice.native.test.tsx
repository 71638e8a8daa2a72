// The web app uses its own origin, so the browser tests cannot cover the choice of server.
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { ServerChoice } from '../../src/components/auth/ServerChoice';
import { WelcomeScreen } from '../../src/components/auth/WelcomeScreen';
import { store } from '../../src/state/store';
import { lightTheme } from '../../src/styles/theme';

jest.mock('expo-sqlite', () => jest.requireActual('../sync/sqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-router', () => ({}));
jest.mock('expo-router/react-navigation', () => ({}));
jest.mock('../../src/services/crash/instance', () => ({ crashReporter: { record() {} } }));
jest.mock('../../src/services/api/serverSettings', () => ({ serverSettings: { presetServer: null }, canChooseServer: true }));
jest.mock('../../src/services/api/http', () => ({
    createSend: (address: string) => async () => {
        const { ApiError } = jest.requireActual('../../src/services/api/apiError');
        throw address.endsWith('.example')
            ? new ApiError('unauthenticated', '', { status: 401 })
            : new ApiError('unreachable', '', { answeredBy: 'nobody' });
    },
}));
jest.useFakeTimers();

const show = (ui) =>
    render(
        <Provider store={store}>
            <PaperProvider theme={lightTheme}>{ui}</PaperProvider>
        </Provider>
    );

async function enter(address: string, outcome: string | RegExp) {
    fireEvent.changeText(screen.getByLabelText('Server address'), address);
    fireEvent(screen.getByLabelText('Server address'), 'submitEditing');
    await screen.findByText(outcome);
}

test('a build with no preset asks for the server first, says what is wrong with it, and lets it be changed', async () => {
    show(<WelcomeScreen />);
    expect(screen.queryByText('Create account')).toBeNull();
    await enter('http://club.example', /^Plain http/);
    await enter('club.exmaple', /^Can’t reach club.exmaple/);
    await enter('Club.example', 'Create account');

    show(<ServerChoice />);
    await screen.findByText('club.example');
    fireEvent.press(screen.getByLabelText('Change server'));
    await enter('other.example', 'other.example');
    expect(screen.queryByLabelText('Server address')).toBeNull();
});
