import { useEffect, useState } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import { useAppVisible } from '../../hooks/useOnScreen';
import type { Recording } from '../../services/recorder/recording';
import { clockText } from '../history/sessionText';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';

const POLL_MS = 200;

const secondsOf = ({ elapsedMs }: Timed) => Math.floor(elapsedMs / 1000);

type Timed = Pick<Recording, 'elapsedMs'>;

/** Time spent recording. It keeps its own time, so that nothing else is redrawn each second. */
export function Elapsed({ of, style, testID }: { of: Timed; style?: StyleProp<TextStyle>; testID?: string }) {
    const [seconds, setSeconds] = useState(() => secondsOf(of));
    const visible = useAppVisible();
    useEffect(() => {
        if (!visible) return;
        const timer = setInterval(() => setSeconds(secondsOf(of)), POLL_MS);
        return () => clearInterval(timer);
    }, [of, visible]);
    return (
        <Text testID={testID} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[boardStyles.figure, style]}>
            {clockText(seconds * 1000)}
        </Text>
    );
}
