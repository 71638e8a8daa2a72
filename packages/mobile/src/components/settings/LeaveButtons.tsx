import { useState } from 'react';
import type { QueueCounts } from '../../db/outbox';
import { account } from '../../services/account/instance';
import { sync } from '../../services/sync/instance';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Notice, useAttempt, useConfirm } from '../common';
import { DeleteAccountModal } from './DeleteAccountModal';
import { unsyncedText } from './unsyncedText';

export function LeaveButtons({ userId, isCoach }: { userId: string; isCoach: boolean }) {
    const recording = useAppSelector(selectIsRecording);
    const confirm = useConfirm();
    const { busy, attempt } = useAttempt('account');
    const [deletion, setDeletion] = useState<{ unsynced: QueueCounts } | null>(null);

    const signOut = async () => {
        const unsynced = await sync.countQueue(userId);
        const message = unsynced.pending
            ? `${unsyncedText(unsynced)} That work stays here, hidden, and is sent when you next sign in on this phone.`
            : 'Your sessions are saved to your account, and come back when you sign in.';
        if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await account.signOut();
    };
    const askToDelete = async () => setDeletion({ unsynced: await sync.countQueue(userId) });

    return (
        <>
            {recording ? <Notice tone="info">End the session that is recording before you leave this account.</Notice> : null}
            <ActionButton kind="outlined" icon="logout" disabled={recording || busy} onPress={() => attempt(signOut)}>
                Sign out
            </ActionButton>
            <ActionButton kind="danger" icon="delete-outline" disabled={recording || busy} onPress={() => attempt(askToDelete)}>
                Delete account
            </ActionButton>
            {deletion ? <DeleteAccountModal isCoach={isCoach} {...deletion} onDismiss={() => setDeletion(null)} /> : null}
        </>
    );
}
