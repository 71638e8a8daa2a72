import type { ReplayFrame } from '@cricket/shared/motion';
import { memo, useMemo, useRef } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useObserved } from '../../hooks/useObserved';
import type { Observable } from '../../services/observable';
import { scoreboard } from '../../styles/theme';
import { type Camera, frameAt, ground, limb, lineThrough, type Project, projection, VIEW_BOX } from './scene';

export const GHOST_COLOUR = scoreboard.traces[1];

/** A browser then lays out and paints a part that moves without the page around it. */
export const OWN_LAYER = Platform.select({ web: { contain: 'layout size', willChange: 'transform' } }) as ViewStyle | undefined;

const STROKES = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const DEGREES_A_POINT = 0.6;
const DRAG_SLOP = 6;
const BLADE_FROM = 0.55;

interface Swings {
    frames: ReplayFrame[];
    ghost?: ReplayFrame[];
}

/** Each stroke of the fan is 10 ms from the next, so they spread out where the swing is quick. */
const Trails = memo(function Trails({ frames, ghost, project }: Swings & { project: Project }) {
    const tipsOf = (swing: ReplayFrame[]) => swing.map(({ pointing }) => pointing);
    const quick = Math.max(...frames.map(({ speedKmh }) => speedKmh)) / 3;
    const fan = frames.filter(({ speedKmh }) => speedKmh > quick).map(({ pointing }) => limb(project, pointing, BLADE_FROM, 1));
    return (
        <>
            <Path d={ground(project)} stroke={scoreboard.dim} opacity={0.35} />
            <Path d={fan.join('')} stroke={scoreboard.amber} strokeWidth={5} opacity={0.3} />
            <Path d={lineThrough(project, tipsOf(frames))} stroke={scoreboard.amber} opacity={0.7} />
            {ghost && <Path d={lineThrough(project, tipsOf(ghost))} stroke={GHOST_COLOUR} strokeDasharray="3 4" />}
        </>
    );
});

interface PoseProps {
    swing: ReplayFrame[];
    time: Observable<number>;
    project: Project;
    isBat: boolean;
    colour: string;
}

function Pose({ swing, time, project, isBat, colour }: PoseProps) {
    const { pointing } = frameAt(swing, useObserved(time));
    return (
        <>
            <Path d={limb(project, pointing, 0, 0.95)} stroke={colour} strokeWidth={isBat ? 3 : 6} />
            <Path d={limb(project, pointing, isBat ? BLADE_FROM : 0.95, 0.97)} stroke={colour} strokeWidth={isBat ? 9 : 12} />
        </>
    );
}

interface Props extends Swings {
    time: Observable<number>;
    isBat: boolean;
    camera: Camera;
    onTurn(camera: Camera): void;
}

/** A drag that starts sideways turns the scene. One that starts up or down scrolls the page. */
export const SwingScene = memo(function SwingScene({ frames, ghost, time, isBat, camera, onTurn }: Props) {
    const project = useMemo(() => projection(camera), [camera]);
    const drag = useRef({ x: 0, y: 0, camera });
    const moved = ({ nativeEvent }: GestureResponderEvent) => [
        nativeEvent.pageX - drag.current.x,
        nativeEvent.pageY - drag.current.y,
    ];
    return (
        <View
            testID="swing-scene"
            accessible
            role="img"
            aria-label={`The path of the ${isBat ? 'bat' : 'arm'} through the swing`}
            style={styles.scene}
            onStartShouldSetResponder={({ nativeEvent }) => {
                drag.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, camera };
                return true;
            }}
            onResponderTerminationRequest={() => camera === drag.current.camera}
            onResponderMove={(event) => {
                const [dx, dy] = moved(event);
                const { yawDeg, pitchDeg } = drag.current.camera;
                if (camera === drag.current.camera && Math.abs(dx) < Math.max(DRAG_SLOP, Math.abs(dy))) return;
                onTurn({
                    yawDeg: yawDeg - dx * DEGREES_A_POINT,
                    pitchDeg: Math.max(0, Math.min(90, pitchDeg + dy * DEGREES_A_POINT)),
                });
            }}
        >
            <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
                <G {...STROKES}>
                    <Trails frames={frames} ghost={ghost} project={project} />
                </G>
            </Svg>
            <View style={styles.poses}>
                <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
                    <G {...STROKES}>
                        {ghost && <Pose swing={ghost} time={time} project={project} isBat={isBat} colour={GHOST_COLOUR} />}
                        <Pose swing={frames} time={time} project={project} isBat={isBat} colour={scoreboard.amber} />
                    </G>
                </Svg>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    scene: { flex: 1, userSelect: 'none' },
    poses: { position: 'absolute', inset: 0, ...OWN_LAYER },
});
