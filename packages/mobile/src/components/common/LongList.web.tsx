import { memo, type RefObject, startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { LightView } from './Light';
import type { LongListProps } from './longListProps';
import { type RowRange, rowsBetween } from './rowRange';

/** How far past each edge of the screen there must be rows. */
const AHEAD = 500;
/** Rows are shown this far at a time, since each change to the layout has a high cost whatever its size. */
const STRIDE = 1500;
/** They are made beforehand, hidden and this far at a time: a scrolling browser draws no frame until a render has ended. */
const STEP = 100;

/** Falls short on both sides, so that a new list fills a whole stride ahead before it is scrolled. */
const NO_ROWS: RowRange = { first: Infinity, end: -1, above: 0 };

type Element = View & HTMLElement;

/**
 * The rows lie in the page's own flow, between two gaps that stand for the rest. The phone's list measures and places
 * every row by script, which in a browser costs a layout for each and drops frames.
 */
export function LongList<Item>({ testID, contentContainerStyle = styles.content, ...list }: LongListProps<Item>) {
    const scroller = useRef<Element>(null);
    return (
        <View style={styles.frame}>
            <View ref={scroller} testID={testID} style={styles.scroller}>
                <View style={contentContainerStyle}>
                    {list.ListHeaderComponent}
                    {list.data.length ? <Rows {...list} scroller={scroller} /> : list.ListEmptyComponent}
                </View>
            </View>
        </View>
    );
}

function Rows<Item>({
    data,
    keyExtractor,
    renderItem,
    scroller,
    ...list
}: LongListProps<Item> & { scroller: RefObject<Element | null> }) {
    const guess = list.estimatedItemSize;
    const body = useRef<HTMLDivElement>(null);
    const [heights] = useState<number[]>([]);
    // At first, only what shows.
    const [{ shown, made }, setRanges] = useState(() => {
        const range = rowsBetween(0, innerHeight - list.estimatedHeaderSize, data.length, heights, guess);
        return { shown: range, made: range };
    });
    const asked = useRef({ shown: NO_ROWS, made });
    const [first, end] = [Math.min(shown.first, made.first), Math.max(shown.end, made.end)];
    const isShown = (index: number) => index >= shown.first && index < shown.end;
    const atEndOf = useRef<typeof data | null>(null);

    const follow = useEffectEvent(() => {
        const [frame, rows] = [scroller.current, body.current];
        // A covered screen has no size.
        if (!frame?.clientHeight || !rows) return;
        const top = frame.scrollTop - rows.offsetTop;
        const around = (above: number, below: number) =>
            rowsBetween(top - above, top + frame.clientHeight + below, data.length, heights, guess);
        const measure = () =>
            [...rows.children].slice(1, -1).forEach((row, index) => {
                if (isShown(first + index)) heights[first + index] = row.clientHeight;
            });
        const keptAhead = (range: RowRange, reach: number, more: number, beforeChange?: () => void) => {
            const needed = around(reach, reach);
            const [lacksAbove, lacksBelow] = [needed.first < range.first, needed.end > range.end];
            if (!lacksAbove && !lacksBelow) return range;
            beforeChange?.();
            return around(reach + (lacksAbove ? more : 0), reach + (lacksBelow ? more : 0));
        };
        const was = asked.current;
        const next = { shown: keptAhead(was.shown, AHEAD, STRIDE, measure), made: keptAhead(was.made, AHEAD + STRIDE, STEP) };
        if (next.shown !== was.shown || next.made !== was.made) {
            asked.current = next;
            startTransition(() => setRanges(next));
        }
        const isAtEnd = next.made.end >= data.length;
        if (isAtEnd && atEndOf.current !== data) list.onEndReached?.();
        atEndOf.current = isAtEnd ? data : null;
    });

    useEffect(() => {
        const frame = scroller.current!;
        const onChange = () => follow();
        const sizes = new ResizeObserver(onChange);
        for (const element of [frame, ...frame.children]) sizes.observe(element);
        frame.addEventListener('scroll', onChange, { passive: true });
        return () => {
            sizes.disconnect();
            frame.removeEventListener('scroll', onChange);
        };
    }, [scroller, data]);

    return (
        <div ref={body}>
            <div style={{ ...gap, height: shown.above }} />
            {data.slice(first, end).map((item, index) => (
                <Row key={keyExtractor(item)} item={item} renderItem={renderItem} hidden={!isShown(first + index)} />
            ))}
            <div style={{ ...gap, height: Math.max(0, data.length - shown.end) * guess }} />
        </div>
    );
}

type RowProps = Pick<LongListProps<unknown>, 'renderItem'> & { item: unknown; hidden: boolean };

const Row = memo(function Row({ item, renderItem, hidden }: RowProps) {
    return <LightView style={hidden ? styles.hidden : styles.row}>{renderItem({ item })}</LightView>;
});

// When something above changes its height, the browser holds a row in place rather than a gap.
const gap = { overflowAnchor: 'none' } as const;

const styles = StyleSheet.create({
    frame: { flex: 1 },
    // Sealed off, so that a new row is laid out without the rest of the page.
    scroller: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        contain: 'strict',
        overflowX: 'hidden',
        overflowY: 'auto',
        willChange: 'scroll-position',
    } as ViewStyle,
    content: { padding: 16 },
    row: { contain: 'layout style' } as ViewStyle,
    hidden: { display: 'none' },
});
