import type { Insight, InsightKind } from '@cricket/shared/contract';
import { wordedFor } from '@cricket/shared/training';
import moment from 'moment';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useReader } from '../../hooks/useWorkload';
import { openSummary } from '../../hooks/openOnceRead';
import { selectUnits } from '../../state/account/accountSlice';
import { useSessionsByIdQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { Caption, DecorativeIcon, Section, Text } from '../common';
import { titleOf, whenText } from '../history/sessionText';
import { EvidenceChart } from './EvidenceChart';

const KINDS = {
    strength: { title: 'Strength', icon: 'star-outline', tone: 'success' },
    improvement: { title: 'To improve', icon: 'target', tone: 'warning' },
    injury_risk: { title: 'Injury risk', icon: 'alert', tone: 'error' },
} as const satisfies Record<InsightKind, object>;

interface Props {
    insight: Insight;
    /** Goes where the card's date would. */
    caption?: string;
    /** The session whose Summary it is on, to which a link would lead nowhere. */
    shownId?: string;
}

export const InsightCard = memo(function InsightCard({ insight, caption, shownId }: Props) {
    const { tones } = useAppTheme();
    const units = useAppSelector(selectUnits);
    const reader = useReader();
    const [open, setOpen] = useState(false);
    const { title, icon, tone } = KINDS[insight.kind];
    const count = insight.sessionIds.length;
    const linked = insight.sessionIds.filter((id) => id !== shownId);

    return (
        <View testID={`insight-${insight.kind}`}>
            <Section>
                <View style={styles.heading}>
                    <DecorativeIcon name={icon} size={20} color={tones[tone].text} />
                    <Text variant="titleSmall" role="heading" style={[styles.title, { color: tones[tone].text }]}>
                        {title}
                    </Text>
                    <Caption>{caption ?? moment(insight.playedOn ?? insight.createdAt).format('D MMM')}</Caption>
                </View>
                <Text variant="bodyMedium">{wordedFor(reader, insight.textIn?.[units] ?? insight.text)}</Text>
                {insight.evidence && <EvidenceChart evidence={insight.evidence} units={units} />}
                {linked.length > 0 && (
                    <View style={styles.sources}>
                        {count > 1 && (
                            <SourceLink
                                label={
                                    linked.length < count ? `Based on this and ${linked.length} more` : `Based on ${count} sessions`
                                }
                                expanded={open}
                                onPress={() => setOpen(!open)}
                            />
                        )}
                        {(open || count === 1) && <Sources ids={linked} />}
                    </View>
                )}
            </Section>
        </View>
    );
});

function Sources({ ids }: { ids: string[] }) {
    const { data: sessions, isLoading } = useSessionsByIdQuery(ids);
    return ids.map((id) => {
        const session = sessions?.find((candidate) => candidate.id === id);
        const name = session ? `${titleOf(session)} · ${whenText(session)}` : 'Earlier session';
        return <SourceLink key={id} label={isLoading ? 'Session' : name} onPress={() => openSummary(id)} />;
    });
}

function SourceLink({ label, expanded, onPress }: { label: string; expanded?: boolean; onPress(): void }) {
    const { colors } = useAppTheme();
    const toggleIcon = expanded ? 'chevron-up' : 'chevron-down';
    return (
        <TouchableRipple role="button" aria-label={label} aria-expanded={expanded} onPress={onPress}>
            <View style={[styles.link, { borderColor: colors.outlineVariant }]}>
                <Text variant="labelLarge" style={[styles.grow, { color: colors.primary }]}>
                    {label}
                </Text>
                <DecorativeIcon name={expanded === undefined ? 'chevron-right' : toggleIcon} size={20} color={colors.primary} />
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
    title: { flexGrow: 1 },
    grow: { flex: 1 },
    sources: { marginBottom: -12 },
    link: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, borderTopWidth: StyleSheet.hairlineWidth },
});
