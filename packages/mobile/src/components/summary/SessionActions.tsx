import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { IconTarget, useAttempt, useConfirm, usePane, useToast } from '../common';
import { isUndelivered } from '../history/SyncBadge';
import { EditSessionModal } from './EditSessionModal';

const leaveSummary = () => (router.canGoBack() ? router.back() : router.replace('/history'));

/** For the player, or for a coach whose recording never reached them. */
function DeleteButton({ session }: { session: LocalSession }) {
    const confirm = useConfirm();
    const { show } = useToast();
    const leave = usePane()?.close ?? leaveSummary;
    const { attempt } = useAttempt('sync', { what: 'The session could not be deleted.' });
    if (!session.may.change && !isUndelivered(session)) return null;

    const remove = async () => {
        const message = session.may.change
            ? 'Its figures, notes and insights are removed from all your devices. This cannot be undone.'
            : `${session.playerName} never received it, and this phone has the only copy.`;
        if (!(await confirm({ title: 'Delete this session?', message, confirmLabel: 'Delete', destructive: true }))) return;
        await attempt(async () => {
            await sync.deleteSession(session.id);
            leave();
            show({ tone: 'success', message: 'Session deleted' });
        });
    };

    return <IconTarget icon="delete-outline" label="Delete session" onPress={remove} />;
}

export function SessionActions({ session }: { session: LocalSession }) {
    const [editing, setEditing] = useState(false);
    return (
        <View style={styles.actions}>
            {session.may.change && <IconTarget icon="pencil-outline" label="Edit session" onPress={() => setEditing(true)} />}
            <DeleteButton session={session} />
            {editing && <EditSessionModal session={session} onClose={() => setEditing(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
