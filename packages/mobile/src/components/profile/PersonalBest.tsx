import type { Session, SessionType, Units } from '@cricket/shared/contract';
import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { openSummary } from '../../hooks/openOnceRead';
import { fonts, scoreboard } from '../../styles/theme';
import { Text } from '../common';
import { playedAt, TYPE_WORDS } from '../history/sessionText';

const TILE_WIDTH = 130;

/** A scoreboard tile that opens the session in which the best was set. */
export function PersonalBest({ type, session, units }: { type: SessionType; session: Session | null; units: Units }) {
    const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
    return (
        <Pressable
            testID={`best-${type}`}
            role="button"
            disabled={!session}
            onPress={() => session && openSummary(session.id)}
            style={({ pressed }) => [styles.tile, { flexBasis }, pressed && styles.pressed]}
        >
            <Text variant="labelMedium" style={styles.caption}>{`${TYPE_WORDS[type].speed} · ${UNIT_LABEL[units]}`}</Text>
            <Text style={[styles.speed, !session && styles.caption]}>
                {formatSpeed(session?.bestPeakSpeedKmh ?? null, units, session?.bestClipped)}
            </Text>
            <Text variant="bodySmall" style={styles.caption}>
                {session ? playedAt(session).format('D MMM YYYY') : `No ${TYPE_WORDS[type].many} yet`}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        padding: 12,
        borderRadius: 8,
        borderWidth: 1,
        borderColor: scoreboard.border,
        backgroundColor: scoreboard.panel,
    },
    pressed: { backgroundColor: scoreboard.border },
    caption: { color: scoreboard.dim, textAlign: 'center' },
    speed: { color: scoreboard.amber, fontFamily: fonts.bold, fontSize: 36, fontVariant: ['tabular-nums'] },
});
