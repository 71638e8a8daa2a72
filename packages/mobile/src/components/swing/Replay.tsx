import type { Units } from '@cricket/shared/contract';
import type { ReplayFrame } from '@cricket/shared/motion';
import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useReading } from '../../hooks/useObserved';
import { useOnScreen } from '../../hooks/useOnScreen';
import { ObservableValue } from '../../services/observable';
import { fonts, scoreboard } from '../../styles/theme';
import { type Camera, frameAt } from './scene';
import { SpeedCurve } from './SpeedCurve';
import { SwingScene } from './SwingScene';

const PLAY_RATE = 1 / 4;
/** While it plays, the words change five times a second, which can still be read. */
const READING_STEP_MS = 50;

interface Props {
    frames: ReplayFrame[];
    ghost?: ReplayFrame[];
    isBat: boolean;
    clipped: boolean;
    units: Units;
    camera: Camera;
    playing: boolean;
    onTurn(camera: Camera): void;
    onStop(): void;
}

/** `time` is kept outside React's state, so that a frame draws only the bats and the playhead. */
export function Replay({ frames, ghost, isBat, clipped, units, camera, playing, onTurn, onStop }: Props) {
    const [time] = useState(() => new ObservableValue(0));
    const running = useOnScreen() && playing;
    const ms = useReading(time, (at) => (running ? READING_STEP_MS * Math.trunc(at / READING_STEP_MS) : at));

    useEffect(() => {
        if (!running) return;
        const [from, to] = [frames[0].ms, frames[frames.length - 1].ms];
        let last: number | undefined;
        let request = requestAnimationFrame(function advance(now) {
            const [at, passed] = [time.get(), PLAY_RATE * (now - (last ?? now))];
            last = now;
            // From its rest at the peak, and from the end, it starts again.
            time.set(at === 0 || at + passed > to ? from : at + passed);
            request = requestAnimationFrame(advance);
        });
        return () => cancelAnimationFrame(request);
    }, [running, frames, time]);

    const seconds = Math.abs(ms / 1000).toFixed(2);
    const moment = Number(seconds) === 0 ? 'at the peak' : `${seconds} s ${ms < 0 ? 'before' : 'after'} the peak`;
    const reading = `${clipped ? '~' : ''}${formatSpeed(frameAt(frames, ms).speedKmh, units)} ${UNIT_LABEL[units]}, ${moment}`;
    const scrub = (to: number) => {
        onStop();
        time.set(to);
    };

    return (
        <>
            <SwingScene frames={frames} ghost={ghost} time={time} isBat={isBat} camera={camera} onTurn={onTurn} />
            <SpeedCurve frames={frames} ghost={ghost} time={time} ms={ms} reading={reading} onScrub={scrub} />
            <Text aria-hidden maxFontSizeMultiplier={1.3} numberOfLines={1} style={styles.reading}>
                {reading}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    reading: {
        marginTop: 8,
        textAlign: 'center',
        color: scoreboard.dim,
        fontFamily: fonts.regular,
        fontSize: 13,
        fontVariant: ['tabular-nums'],
    },
});
