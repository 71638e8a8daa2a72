import { useEffect, useState } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import { recorder } from '../../services/recorder/instance';
import { clockText } from '../history/sessionText';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';

const POLL_MS = 200;

const elapsedSeconds = () => Math.floor(recorder.elapsedMs / 1000);

/** Time spent recording. It keeps its own time, so that nothing else is redrawn each second. */
export function Elapsed({ style, testID }: { style?: StyleProp<TextStyle>; testID?: string }) {
    const [seconds, setSeconds] = useState(elapsedSeconds);
    useEffect(() => {
        const timer = setInterval(() => setSeconds(elapsedSeconds()), POLL_MS);
        return () => clearInterval(timer);
    }, []);
    return (
        <Text testID={testID} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[boardStyles.figure, style]}>
            {clockText(seconds * 1000)}
        </Text>
    );
}
