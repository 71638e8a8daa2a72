import type { Workload } from '@cricket/shared/training';
import { StyleSheet } from 'react-native';
import { type Player, usePlayer, useWorkload } from '../../hooks/useWorkload';
import { fonts, useAppTheme } from '../../styles/theme';
import { Caption, Hint, LightView, Text } from '../common';
import { leftReasonText, leftText } from './loadText';

/** A card's leading figure, with its unit or meaning beside it. */
export function Headline({
    figure,
    color,
    size = 36,
    children,
}: {
    figure: string;
    color?: string;
    size?: number;
    children?: string;
}) {
    const { colors } = useAppTheme();
    return (
        <LightView style={styles.headline}>
            <Text maxFontSizeMultiplier={1.3} style={[styles.figure, { fontSize: size, color: color ?? colors.onSurface }]}>
                {figure}
            </Text>
            {children ? <Hint>{children}</Hint> : null}
        </LightView>
    );
}

export function LeftToday({ workload, size }: { workload: Workload; size?: number }) {
    const { tones } = useAppTheme();
    const { left } = workload;
    return (
        <LightView accessible testID="left-today">
            <Headline figure={leftText(left)} size={size} color={left.balls ? undefined : tones.warning.text}>
                {left.balls ? 'left today' : 'none left today'}
            </Headline>
            <Caption>{leftReasonText(workload)}</Caption>
        </LightView>
    );
}

/** For the moment before a bowling session starts. It shows nothing until the figure is known. */
export function LeftBeforeSession({ playerId }: { playerId: string | null | undefined }) {
    const player = usePlayer(playerId);
    return player ? <PlayerLeftToday player={player} /> : null;
}

function PlayerLeftToday({ player }: { player: Player }) {
    const { training } = useWorkload(player);
    return training?.complete ? <LeftToday workload={training.workload} size={24} /> : null;
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
    figure: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
});
