import type { Units } from '@cricket/shared/contract';
import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { memo } from 'react';
import type { LocalSession } from '../../db/sessionTypes';
import { fonts, themedSheet } from '../../styles/theme';
import { captionStyle, LightButton, LightText, LightView } from '../common';
import { countText, isTypedIn, lengthText, titleOf, whenText } from './sessionText';
import { NewNoteBadge, SyncBadge } from './SyncBadge';

interface Props {
    session: LocalSession;
    units: Units;
    withPlayer: boolean;
    /** The speed goes under the words, to leave room for large text. */
    stacked: boolean;
    chosen: boolean;
    onOpen(id: string): void;
}

export const SessionRow = memo(function SessionRow({ session, units, withPlayer, stacked, chosen, onOpen }: Props) {
    const styles = useStyles();
    const lines = [
        whenText(session),
        `${countText(session)} · ${lengthText(session)}`,
        !withPlayer && session.recordedByName && `${isTypedIn(session) ? 'Added' : 'Recorded'} by ${session.recordedByName}`,
    ];
    return (
        <LightButton
            testID="session-row"
            chosen={chosen}
            onPress={() => onOpen(session.id)}
            style={[styles.card, !stacked && styles.columns, chosen && styles.chosen]}
            pressedStyle={styles.pressed}
        >
            <LightView style={[styles.words, !stacked && styles.fill]}>
                <LightView style={styles.heading}>
                    <LightText style={styles.title}>
                        {withPlayer ? `${session.playerName} · ${titleOf(session)}` : titleOf(session)}
                    </LightText>
                    <SyncBadge session={session} />
                    <NewNoteBadge session={session} />
                </LightView>
                <LightText style={styles.caption}>{lines.filter(Boolean).join('\n')}</LightText>
            </LightView>
            {!isTypedIn(session) && (
                <LightView style={stacked ? styles.columns : styles.result}>
                    <LightText style={styles.speed}>
                        {formatSpeed(session.avgPeakSpeedKmh, units, session.clippedCount > 0)}
                    </LightText>
                    <LightText style={styles.caption}>{`avg ${UNIT_LABEL[units]}`}</LightText>
                </LightView>
            )}
        </LightButton>
    );
});

const useStyles = themedSheet(({ colors, tones }) => ({
    card: {
        paddingHorizontal: 16,
        paddingVertical: 10,
        marginBottom: 8,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    chosen: { borderLeftWidth: 5, paddingLeft: 12, borderColor: colors.primary, backgroundColor: tones.info.tint },
    pressed: { backgroundColor: colors.surfaceVariant },
    columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    words: { gap: 2 },
    fill: { flex: 1 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
    title: { flexShrink: 1, minWidth: 0, color: colors.onSurface, fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    caption: captionStyle(colors),
    result: { alignItems: 'flex-end' },
    speed: { color: colors.onSurface, fontFamily: fonts.bold, fontSize: 20, fontVariant: ['tabular-nums'] },
}));
