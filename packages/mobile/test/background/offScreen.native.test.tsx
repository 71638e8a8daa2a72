import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AppState } from 'react-native';
import { MotionMeter } from '../../src/components/devices/MotionMeter';
import { Elapsed } from '../../src/components/live/Elapsed';
import { useOnScreen } from '../../src/hooks/useOnScreen';
import { voice } from '../../src/services/voice';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('../../src/services/sensors/instance', () => ({ sensors: { onSample: () => () => {} } }));

const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
const setAppState = (state) => act(() => listeners.forEach((listener) => listener(state)));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it.each([
    ['motion meter', <MotionMeter sensorId="a" active />],
    ['session clock', <Elapsed of={{ elapsedMs: 0 }} />],
])('stops the %s’s timer off the screen', (_name, element) => {
    render(element);
    const timersAfter = (state) => {
        setAppState(state);
        act(() => jest.advanceTimersByTime(1000));
        return jest.getTimerCount();
    };
    expect(['inactive', 'background', 'active'].map(timersAfter)).toEqual([1, 0, 1]);
});

it('is not on the screen in the background, though its route has the focus', () => {
    const seen = [];
    const Probe = () => void seen.push(useOnScreen());
    render(<Probe />);
    setAppState('background');
    setAppState('active');
    expect(seen).toEqual([true, false, true]);
});

it('clears speech that a call left stuck, and only that', async () => {
    await voice.speak('56');
    jest.mocked(Speech.speak).mock.calls[0][1].onDone();
    jest.advanceTimersByTime(60_000);
    await voice.speak('57');
    await voice.speak('58');
    expect(Speech.stop).not.toHaveBeenCalled();
    jest.advanceTimersByTime(60_000);
    await voice.speak('59');
    expect([jest.mocked(Speech.stop).mock.calls.length, jest.mocked(Speech.speak).mock.lastCall[0]]).toEqual([1, '59']);
});
