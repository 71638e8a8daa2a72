import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { TapGuard } from '../../src/components/common/TapGuard';
import { useAttempt } from '../../src/components/common/useAttempt';
import { ApiError } from '../../src/services/api/apiError';
import { crashReporter } from '../../src/services/crash/instance';
import { Refusal } from '../../src/services/failure';

jest.mock('../../src/services/crash/instance', () => ({ crashReporter: { record: jest.fn() } }));
jest.useFakeTimers();
beforeEach(() => void jest.clearAllMocks());

describe('a failed attempt', () => {
    test.each([
        [new Refusal('Connect a sensor first.'), 'Connect a sensor first.', 0],
        [new ApiError('unreachable', 'No connection.'), 'No connection.', 0],
        [new TypeError('x is undefined'), 'It could not start. Try again.', 1],
        [
            new Error('Error code 13: database or disk is full'),
            'It could not start. The phone is full. Free some space and try again.',
            1,
        ],
    ])('case %# names only the cause that it shows, and a fault is reported', async (error, message, reports) => {
        const { result } = renderHook(() => useAttempt('start', { what: 'It could not start.', inline: true }));
        await act(async () => expect(await result.current.attempt(() => Promise.reject(error))).toBe(false));
        expect(result.current).toMatchObject({ busy: false, failure: { message } });
        expect(jest.mocked(crashReporter.record).mock.calls).toEqual(Array(reports).fill(['start', error]));
    });
});

describe('the tap guard on a phone', () => {
    const cover = () => screen.queryByTestId('tap-cover', { includeHiddenElements: true });
    function touch(tagName, endY) {
        render(
            <TapGuard>
                <View testID="control" />
            </TapGuard>
        );
        const control = screen.getByTestId('control');
        fireEvent(control, 'touchStart', { nativeEvent: { pageX: 100, pageY: 200 } });
        fireEvent(control, 'touchEnd', { target: { tagName }, nativeEvent: { pageX: 100, pageY: endY } });
    }

    test('covers the spot for half a second', () => {
        touch('RN:RCTView', 200);
        act(() => jest.advanceTimersByTime(499));
        expect(cover()).toHaveStyle({ left: 68, top: 168, width: 64, height: 64 });
        act(() => jest.advanceTimersByTime(1));
        expect(cover()).toBeNull();
    });

    test.each([
        ['a drag', 'RN:RCTView', 260],
        ['a tap in a text field', 'RN:AndroidTextInput', 200],
    ])('leaves %s alone', (_name, tagName, endY) => {
        touch(tagName, endY);
        expect(cover()).toBeNull();
    });
});
