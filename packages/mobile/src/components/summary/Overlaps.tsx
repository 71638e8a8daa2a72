import { dateOfDay, dayOfDate, localDay, WORKLOAD_RULE } from '@cricket/shared/training';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Overlap } from '../../db/overlaps';
import type { LocalSession } from '../../db/sessionTypes';
import { useToday } from '../../hooks/useToday';
import { sync } from '../../services/sync/instance';
import { useOverlapsQuery } from '../../state/sessions/sessionQueries';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Caption, FormModal, goBack, Notice, Text, useAttempt, useConfirm, usePane, useToast } from '../common';
import { countText, lengthText, playedAt, titleOf, TYPE_WORDS, whenText } from '../history/sessionText';

function sourceText({ recordedBy, recordedByName, playerId, playerName }: LocalSession, viewerId: string | null): string {
    if (recordedBy === viewerId) return 'you';
    return recordedBy === playerId ? playerName : (recordedByName ?? 'a coach');
}

function OverlapModal({ pair, shownId, onClose }: { pair: Overlap; shownId?: string; onClose(): void }) {
    const { colors } = useAppTheme();
    const confirm = useConfirm();
    const toast = useToast();
    const leave = usePane()?.close ?? goBack;
    const { attempt } = useAttempt('sync', { what: 'Your choice could not be saved.' });
    const mayChoose = pair.every(({ may }) => may.change);

    const remove = async (other: LocalSession) => {
        const message = `Its ${countText(other)}${other.lastNoteAt ? ' and its notes' : ''} will be removed from every device. This cannot be undone.`;
        if (!(await confirm({ title: 'Delete the other session?', message, confirmLabel: 'Delete', destructive: true }))) return;
        if (!(await attempt(() => sync.deleteSession(other.id)))) return;
        toast.show({ tone: 'success', message: 'One session kept' });
        if (other.id === shownId) leave();
    };

    return (
        <FormModal visible title="Recorded twice?" onDismiss={onClose}>
            {pair.map((session, index) => (
                <View key={session.id} testID="overlap" style={[styles.session, { borderColor: colors.outlineVariant }]}>
                    <Text variant="titleSmall">{`${countText(session)}, by ${sourceText(session, sync.ownerId.get())}`}</Text>
                    <Caption>
                        {[titleOf(session), whenText(session), lengthText(session), session.lastNoteAt && 'Has notes']
                            .filter(Boolean)
                            .join(' · ')}
                    </Caption>
                    {mayChoose && (
                        <ActionButton kind="tonal" onPress={() => remove(pair[1 - index])}>
                            Keep only this one
                        </ActionButton>
                    )}
                </View>
            ))}
            {!mayChoose && <Caption>{`Only ${pair[0].playerName} can delete one, and their Home offers it.`}</Caption>}
            <ActionButton kind="outlined" onPress={() => attempt(() => sync.keepBoth(pair.map(({ id }) => id)))}>
                Keep both
            </ActionButton>
            <ActionButton kind="text" onPress={onClose}>
                Not now
            </ActionButton>
        </FormModal>
    );
}

function OverlapNotice({ pair, shownId }: { pair: Overlap; shownId?: string }) {
    const [comparing, setComparing] = useState(false);
    const [{ playerId, playerName, type }] = pair;
    const whose = playerId === sync.ownerId.get() ? 'your' : `${playerName}’s`;
    return (
        <>
            <Notice tone="warning" action={{ label: 'Compare', onPress: () => setComparing(true) }}>
                {`Two of ${whose} sessions on ${playedAt(pair[0]).format('ddd D MMM')} overlap, so the same ${TYPE_WORDS[type].many} may count twice.`}
            </Notice>
            {comparing && <OverlapModal pair={pair} shownId={shownId} onClose={() => setComparing(false)} />}
        </>
    );
}

/** The newest overlap of one session, or else of any session that still counts towards a workload. */
export function Overlaps({ session }: { session?: LocalSession }) {
    const today = useToday();
    const toDay = session ? localDay(session.startedAt, session.utcOffsetMin) : today;
    const fromDay = session ? toDay : dateOfDay(dayOfDate(today) - WORKLOAD_RULE.chronicDays);
    const [pair] = useOverlapsQuery({ fromDay, toDay, sessionId: session?.id }).currentData ?? [];
    return pair ? <OverlapNotice key={pair[0].id + pair[1].id} pair={pair} shownId={session?.id} /> : null;
}

const styles = StyleSheet.create({ session: { gap: 6, padding: 12, borderWidth: 1, borderRadius: 12 } });
