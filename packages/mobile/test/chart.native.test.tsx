import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { LiveTraces } from '../src/components/live/LiveTraces';
import { Traces } from '../src/services/recorder/traces';

jest.useFakeTimers();

test("a phone's chart draws new samples in one frame, and asks for no frame without them", () => {
    const traces = new Traces();
    const plot = { width: 500, top: 0, height: 100, ceilingDps: 1000 };
    render(<LiveTraces plot={plot} traces={traces} sensors={[{ sensorId: 'bat' }]} colours={['orange']} />);
    const frames = jest.spyOn(globalThis, 'requestAnimationFrame');

    for (const t of [10, 20, 30]) traces.push('bat', t, 500);
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.UNSAFE_getAllByType(Path).at(-1).props.d).toBe('M1 50L2 50L3 50');
    expect(frames).toHaveBeenCalledTimes(1);

    screen.unmount();
    traces.push('bat', 40, 500);
    expect(frames).toHaveBeenCalledTimes(1);
});
