import { Text, type TextProps } from 'react-native';
import { useReading } from '../../hooks/useObserved';
import type { Observable } from '../../services/observable';

export interface ChangingTextProps<T> extends Omit<TextProps, 'children'> {
    source: Observable<T>;
    read: (value: T) => string;
}

/** Text that follows its source by itself, so that nothing else is redrawn when it changes. */
export function ChangingText<T>({ source, read, ...props }: ChangingTextProps<T>) {
    return <Text {...props}>{useReading(source, read)}</Text>;
}
