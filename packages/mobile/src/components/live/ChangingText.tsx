import { Text, type TextProps } from 'react-native';
import { useReading } from '../../hooks/useObserved';
import type { Observable } from '../../services/observable';

export interface ChangingTextProps<T> extends Omit<TextProps, 'children'> {
    source: Observable<T>;
    read: (value: T) => string;
    /** A colour that overrides the style's. */
    readColour?: (value: T) => string | undefined;
}

/** Text that follows its source by itself, so that nothing else is redrawn when it changes. */
export function ChangingText<T>({ source, read, readColour, style, ...props }: ChangingTextProps<T>) {
    const color = useReading(source, (value) => readColour?.(value));
    return (
        <Text {...props} style={[style, color ? { color } : null]}>
            {useReading(source, read)}
        </Text>
    );
}
