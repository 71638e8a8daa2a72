import type { ReplayFrame } from '@cricket/shared/motion';
import { memo, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useObserved } from '../../hooks/useObserved';
import type { Observable } from '../../services/observable';
import { scoreboard } from '../../styles/theme';
import { GHOST_COLOUR, OWN_LAYER } from './SwingScene';

const STEP_MS = 20;
const STEPS: Record<string, number> = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Swings {
    frames: ReplayFrame[];
    ghost?: ReplayFrame[];
}

const Curves = memo(function Curves({ frames, ghost }: Swings) {
    const [from, to] = [frames[0].ms, frames[frames.length - 1].ms];
    const top = Math.max(...[...frames, ...(ghost ?? [])].map(({ speedKmh }) => speedKmh));
    const curve = (swing: ReplayFrame[]) => `M${swing.map(({ ms, speedKmh }) => `${ms} ${(-100 * speedKmh) / top}`).join('L')}`;
    const line = { fill: 'none', strokeLinejoin: 'round', vectorEffect: 'non-scaling-stroke' } as const;
    return (
        <Svg width="100%" height="100%" viewBox={`${from} -104 ${to - from} 108`} preserveAspectRatio="none">
            {ghost && <Path {...line} d={curve(ghost)} stroke={GHOST_COLOUR} strokeWidth={1.5} strokeDasharray="4 4" />}
            <Path {...line} d={curve(frames)} stroke={scoreboard.amber} strokeWidth={2} />
        </Svg>
    );
});

function Playhead({ time, from, to }: { time: Observable<number>; from: number; to: number }) {
    return (
        <View style={[styles.playhead, { left: `${(100 * (useObserved(time) - from)) / (to - from)}%` }]}>
            <View style={styles.knob} />
        </View>
    );
}

interface Props extends Swings {
    time: Observable<number>;
    ms: number;
    /** What is shown at `ms`, in words. */
    reading: string;
    onScrub(ms: number): void;
}

/** Speed against time, which is also the replay's slider. */
export function SpeedCurve({ frames, ghost, time, ms, reading, onScrub }: Props) {
    const track = useRef<View>(null);
    const [from, to] = [frames[0].ms, frames[frames.length - 1].ms];
    const scrubTo = (wanted: number) => onScrub(Math.max(from, Math.min(to, wanted)));
    const step = (name: string) => name in STEPS && scrubTo(ms + STEPS[name] * STEP_MS);
    // React Native's types lack this prop, which a browser honours.
    const keyboard = { onKeyDown: ({ key }: { key: string }) => step(key) };
    const follow = ({ nativeEvent }: GestureResponderEvent) => {
        const box = track.current?.getBoundingClientRect();
        if (box) scrubTo(from + ((to - from) * (nativeEvent.pageX - box.left)) / box.width);
    };
    return (
        <View
            ref={track}
            accessible
            role="slider"
            tabIndex={0}
            aria-label="Time in the swing"
            aria-valuemin={from}
            aria-valuemax={to}
            aria-valuenow={Math.round(ms)}
            aria-valuetext={reading}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
            {...keyboard}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={follow}
            onResponderMove={follow}
            style={styles.track}
        >
            <Curves frames={frames} ghost={ghost} />
            <Playhead time={time} from={from} to={to} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 60, marginHorizontal: 16, userSelect: 'none', ...OWN_LAYER },
    playhead: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 2,
        marginLeft: -1,
        backgroundColor: scoreboard.chalk,
        ...OWN_LAYER,
    },
    knob: { position: 'absolute', bottom: -5, left: -6, width: 14, height: 14, borderRadius: 7, backgroundColor: scoreboard.chalk },
});
