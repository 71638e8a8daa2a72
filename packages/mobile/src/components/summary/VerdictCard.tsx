import type { Session, Units } from '@cricket/shared/contract';
import { type Verdict, verdictOn } from '@cricket/shared/training';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, useAppTheme } from '../../styles/theme';
import { DecorativeIcon, LightView, Text } from '../common';
import { verdictText } from './verdictText';

const LOOKS: Record<Verdict['call'], { tone: Tone; icon: string }> = {
    faster: { tone: 'success', icon: 'trending-up' },
    slower: { tone: 'warning', icon: 'trending-down' },
    usual: { tone: 'primary', icon: 'trending-neutral' },
    early: { tone: 'primary', icon: 'timer-sand' },
};

interface Props {
    session: Session;
    like: Session[];
    units: Units;
}

export const VerdictCard = memo(function VerdictCard({ session, like, units }: Props) {
    const { tones } = useAppTheme();
    const verdict = verdictOn(session, like);
    if (!verdict) return null;

    const { tone, icon } = LOOKS[verdict.call];
    const { text: color, tint } = tones[tone];
    const { headline, reason } = verdictText(verdict, session.type, units);
    return (
        <LightView testID="verdict" style={[styles.card, { backgroundColor: tint }]}>
            <DecorativeIcon name={icon} size={28} color={color} />
            <LightView style={styles.words}>
                <Text variant="titleMedium" role="heading" style={{ color }}>
                    {headline}
                </Text>
                <Text variant="bodyMedium" style={{ color }}>
                    {reason}
                </Text>
            </LightView>
        </LightView>
    );
});

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, borderRadius: 12 },
    words: { flex: 1, gap: 2 },
});
