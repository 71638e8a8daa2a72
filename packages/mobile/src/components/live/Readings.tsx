import { Text, type TextProps } from 'react-native';
import { useLive, useLiveLater } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import type { LiveSession } from '../../services/recorder/types';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';

// Each reading follows the session by itself, so a swing redraws only what it changes.

const FULL_SIZE_CHARACTERS = 5;

export type ReadingProps = TextProps & { of: Recording; read: (live: LiveSession) => string };

/** It wraps, so that large text is never cut. */
export const BoardText = (props: TextProps) => <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;

export function Words({ of, read, ...props }: ReadingProps) {
    return <BoardText {...props}>{useLive(of, read)}</BoardText>;
}

export function LaterWords({ of, read, ...props }: ReadingProps) {
    return <BoardText {...props}>{useLiveLater(of, read)}</BoardText>;
}

/** Sized for its panel, whatever the text size. A long one, such as "≥101.5", shrinks within its line, so that nothing moves. */
function FigureText({ text, size, style, ...props }: TextProps & { text: string; size: number }) {
    const fontSize = size * Math.min(1, FULL_SIZE_CHARACTERS / text.length);
    return (
        <Text {...props} allowFontScaling={false} style={[boardStyles.figure, { fontSize, lineHeight: size * 1.15 }, style]}>
            {text}
        </Text>
    );
}

export function Figure({ of, read, ...props }: ReadingProps & { size: number }) {
    return <FigureText {...props} text={useLive(of, read)} />;
}

export function LaterFigure({ of, read, ...props }: ReadingProps & { size: number }) {
    return <FigureText {...props} text={useLiveLater(of, read)} />;
}
