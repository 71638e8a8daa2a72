import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ChangingTextProps } from './ChangingText';

// An unseen copy of the text, with noughts for digits, gives the box its size, and the text itself lies over it.
// So a new number is laid out alone, and the page only when the words or the number of digits change.
// Text of one line never lays out the page: it needs only a line's height, and must be given its width.
const RULES = `
span[data-shape] { display: inline-block }
[data-shape]::before { content: attr(data-shape); visibility: hidden }
[data-shape] > span { position: absolute; inset: 0; contain: size layout; overflow: inherit; text-overflow: inherit }`;

/** It writes straight to the page, so that a swing's frame needs no React. */
export function ChangingText<T>({ source, read, readColour, style, ...props }: ChangingTextProps<T>) {
    const overlay = useRef<HTMLSpanElement>(null);
    const oneLine = props.numberOfLines === 1;

    useLayoutEffect(() => {
        const span = overlay.current;
        const box = span?.parentElement;
        if (!span || !box) return;
        const node = span.firstChild ?? span.appendChild(document.createTextNode(''));
        let shown = node.nodeValue;
        const write = (value: T) => {
            if (readColour) span.style.color = readColour(value) ?? '';
            const text = read(value);
            if (text === shown) return;
            node.nodeValue = shown = text;
            const shape = oneLine ? '0' : text.replace(/\d/g, '0');
            if (shape !== box.getAttribute('data-shape')) box.setAttribute('data-shape', shape);
        };
        write(source.get());
        return source.subscribe(write);
    }, [source, read, readColour, oneLine]);

    return (
        <Text {...props} style={[styles.equalDigits, style]}>
            <style href="changing-text" precedence="default">
                {RULES}
            </style>
            <span ref={overlay} />
        </Text>
    );
}

const styles = StyleSheet.create({ equalDigits: { fontVariant: ['tabular-nums'] } });
