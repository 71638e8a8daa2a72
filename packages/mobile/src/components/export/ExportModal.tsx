import { useEffect, useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { downloadData } from '../../services/export/downloadData';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { ActionButton, FormModal, Notice, Text, useAttempt } from '../common';
import { unsyncedText } from '../settings/unsyncedText';

interface Props {
    title: string;
    /** A managed player's data, in place of the account's own. */
    playerId?: string;
    onDismiss(): void;
}

export function ExportModal({ title, playerId, onDismiss }: Props) {
    const { online, ...unsynced } = useAppSelector(selectSync);
    const today = useToday();
    const { attempt, busy, failure } = useAttempt('export', { what: 'The export could not be saved.', inline: true });
    const [download] = useState(() => new AbortController());
    useEffect(() => () => download.abort(), [download]);

    const save = () =>
        attempt(() =>
            downloadData(`cricket-data-${today}.zip`, playerId, download.signal).then(onDismiss, (error: unknown) => {
                if (!download.signal.aborted) throw error;
            })
        );

    return (
        <FormModal visible title={title} onDismiss={() => busy || onDismiss()}>
            <Text variant="bodyMedium">
                A zip of the profile, sessions, swings, notes and raw samples that the server holds. It takes about 5 MB for each
                hour recorded.
            </Text>
            {unsynced.pending > 0 && <Notice tone="warning">{`${unsyncedText(unsynced)} What has not synced is left out.`}</Notice>}
            {!online && <Notice tone="info">You are offline. An export needs a connection.</Notice>}
            {failure && <Notice tone="error">{failure.message}</Notice>}
            <ActionButton icon="download-outline" disabled={!online || busy} loading={busy} onPress={save}>
                Export
            </ActionButton>
            <ActionButton kind="text" onPress={onDismiss}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
