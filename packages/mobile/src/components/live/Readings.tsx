import { Text, type TextProps } from 'react-native';
import { useReading } from '../../hooks/useObserved';
import { laterViewOf } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import type { LiveSession } from '../../services/recorder/types';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { ChangingText, type ChangingTextProps } from './ChangingText';

const FULL_SIZE_CHARACTERS = 5;

interface ReadingProps extends Omit<ChangingTextProps<LiveSession>, 'source'> {
    of: Recording;
    /** It leaves a swing's first frame to the count and the speed. */
    later?: boolean;
}

const sourceOf = (recording: Recording, later?: boolean) => (later ? laterViewOf(recording) : recording.state);

/** It wraps, so that large text is never cut. */
export const BoardText = (props: TextProps) => <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;

export function Words({ of, later, ...props }: ReadingProps) {
    return <ChangingText maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} source={sourceOf(of, later)} />;
}

/** Sized for its panel, whatever the text size. A long one, such as "≥101.5", shrinks within its line, so that nothing moves. */
export function Figure({ of, later, size, style, ...props }: ReadingProps & { size: number }) {
    const source = sourceOf(of, later);
    const fontSize = size * useReading(source, (live) => Math.min(1, FULL_SIZE_CHARACTERS / props.read(live).length));
    return (
        <ChangingText
            {...props}
            source={source}
            allowFontScaling={false}
            style={[boardStyles.figure, { fontSize, lineHeight: size * 1.15 }, style]}
        />
    );
}
