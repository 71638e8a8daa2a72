import { type BowlingLimits, can } from '@cricket/shared/contract';
import { ageGroupName, defaultLimits, isJunior, LIMIT_NAMES, limitsWereChanged, type Workload } from '@cricket/shared/training';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Player } from '../../hooks/useWorkload';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Caption, Field, FormModal, Hint, Notice, Section, Tag, Text, useSubmit } from '../common';
import { limitsFormSchema, toEditedLimits, toLimitsForm } from './forms';

const LABELS: Record<keyof BowlingLimits, string> = {
    oversASpell: 'Overs a spell',
    oversADay: 'Overs a day',
    daysInSeven: 'Days in 7',
    daysInARow: 'Days in a row',
};

const FIELD_WIDTH = 132;

const SOURCES =
    'The league’s own rules come first. The defaults take the stricter overs of the ECB’s fast bowling directives (as printed from 2012 to 2022) and Cricket Australia’s junior guidelines (2019/20). Neither is confirmed current. The spell limit is for spells that are typed in.';

function groupText({ bowlingStyle }: Player, { ageGroup }: Workload): string {
    if (bowlingStyle === 'spin') return 'Spin bowlers have no age limits.';
    if (!ageGroup) return 'With no month of birth, no age limits apply.';
    return isJunior(ageGroup) ? `${ageGroupName(ageGroup)} pace, by age on the latest 31 August.` : 'Seniors have no age limits.';
}

export function LimitsCard({ player, workload }: { player: Player; workload: Workload }) {
    const { colors } = useAppTheme();
    const userId = useAppSelector(selectProfile)?.id ?? '';
    const [editing, setEditing] = useState(false);
    const { limits, today, ageGroup } = workload;
    const defaults = defaultLimits(player, today);
    const held = LIMIT_NAMES.filter((name) => limits[name] !== null);
    const isOwn = userId === player.id;
    const editable = can('editProfile', {
        userId,
        playerId: player.id,
        link: isOwn ? null : player.managed ? 'manages' : 'coaches',
    });

    return (
        <Section title="Limits" action={limitsWereChanged(player, today) && <Tag tone="warning">Limits changed</Tag>}>
            {editable && !ageGroup && player.bowlingStyle !== 'spin' ? (
                <Notice
                    action={{
                        label: 'Add it',
                        onPress: () => router.navigate(isOwn ? '/edit-profile' : `/edit-player/${player.id}`),
                    }}
                >
                    {`Under 19? Age limits need ${isOwn ? 'your' : 'their'} month of birth.`}
                </Notice>
            ) : (
                <Hint>{groupText(player, workload)}</Hint>
            )}
            {held.length ? (
                <View>
                    {held.map((name) => (
                        <View key={name} accessible testID="limit" style={[styles.row, { borderColor: colors.outlineVariant }]}>
                            <Text variant="bodyMedium" style={styles.label}>
                                {LABELS[name]}
                            </Text>
                            {limits[name] === defaults[name] ? null : <Caption>{`default ${defaults[name] ?? 'none'}`}</Caption>}
                            <Text variant="titleMedium">{limits[name]}</Text>
                        </View>
                    ))}
                </View>
            ) : null}
            {defaults.oversADay === null ? null : <Caption>{SOURCES}</Caption>}
            {editable ? (
                <ActionButton kind="tonal" onPress={() => setEditing(true)}>
                    {held.length ? 'Edit limits' : 'Set limits'}
                </ActionButton>
            ) : null}
            {editing ? <LimitsModal player={player} defaults={defaults} onClose={() => setEditing(false)} /> : null}
        </Section>
    );
}

function LimitsModal({ player, defaults, onClose }: { player: Player; defaults: BowlingLimits; onClose: () => void }) {
    const { fontScale } = useWindowDimensions();
    const form = useForm({ resolver: yupResolver(limitsFormSchema), defaultValues: toLimitsForm(player.bowlingLimits) });
    const submission = useSubmit(form, (values) =>
        sync.editProfile({ bowlingLimits: toEditedLimits(values) }, player.id).then(onClose)
    );
    return (
        <FormModal visible title="Bowling limits" onDismiss={onClose}>
            <Hint>An empty field keeps the default. Linked coaches see any change.</Hint>
            <View style={styles.fields}>
                {LIMIT_NAMES.map((name) => (
                    <View key={name} style={{ flexGrow: 1, flexBasis: FIELD_WIDTH * fontScale }}>
                        <Field
                            control={form.control}
                            name={name}
                            label={LABELS[name]}
                            inputMode="numeric"
                            hint={`Default: ${defaults[name] ?? 'none'}`}
                        />
                    </View>
                ))}
            </View>
            <SubmitButton submission={submission}>Save limits</SubmitButton>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8, borderTopWidth: StyleSheet.hairlineWidth },
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    label: { flex: 1 },
});
