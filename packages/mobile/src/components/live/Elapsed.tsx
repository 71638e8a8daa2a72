import { useEffect, useState } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useAppVisible } from '../../hooks/useOnScreen';
import { repeat, systemClock } from '../../services/clock';
import { ObservableValue } from '../../services/observable';
import type { Recording } from '../../services/recorder/recording';
import { clockText } from '../history/sessionText';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { ChangingText } from './ChangingText';

const POLL_MS = 200;

type Timed = Pick<Recording, 'elapsedMs'>;

const secondsOf = ({ elapsedMs }: Timed) => Math.floor(elapsedMs / 1000);
const asClock = (seconds: number) => clockText(seconds * 1000);

/** Time spent recording. */
export function Elapsed({ of, style, testID }: { of: Timed; style?: StyleProp<TextStyle>; testID?: string }) {
    const visible = useAppVisible();
    const [seconds] = useState(() => new ObservableValue(secondsOf(of)));
    useEffect(() => {
        if (visible) return repeat(systemClock, POLL_MS, () => seconds.set(secondsOf(of)));
    }, [of, seconds, visible]);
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
