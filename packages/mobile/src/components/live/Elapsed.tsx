import { useMemo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useAppVisible } from '../../hooks/useOnScreen';
import { repeat, systemClock } from '../../services/clock';
import type { Observable } from '../../services/observable';
import type { Recording } from '../../services/recorder/recording';
import { clockText } from '../history/sessionText';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { ChangingText } from './ChangingText';

const POLL_MS = 200;

type Timed = Pick<Recording, 'elapsedMs'>;

function secondsOf(timed: Timed, running: boolean): Observable<number> {
    const get = () => Math.floor(timed.elapsedMs / 1000);
    return { get, subscribe: (listener) => (running ? repeat(systemClock, POLL_MS, () => listener(get())) : () => {}) };
}

const asClock = (seconds: number) => clockText(seconds * 1000);

/** Time spent recording. */
export function Elapsed({ of, style, testID }: { of: Timed; style?: StyleProp<TextStyle>; testID?: string }) {
    const visible = useAppVisible();
    const seconds = useMemo(() => secondsOf(of, visible), [of, visible]);
    return (
        <ChangingText
            testID={testID}
            source={seconds}
            read={asClock}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[boardStyles.figure, style]}
        />
    );
}
