import type { RosterPlayer } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { sync } from '../../services/sync/instance';
import { IconTarget, useAttempt, useConfirm, usePane, useToast } from '../common';

export function UnlinkButton({ player: { displayName, linkId } }: { player: RosterPlayer }) {
    const confirm = useConfirm();
    const toast = useToast();
    const leave = usePane()?.close ?? (() => router.dismissTo('/players'));
    const { busy, attempt } = useAttempt('account');

    const unlink = async () => {
        const agreed = await confirm({
            title: `Unlink ${displayName}?`,
            message:
                'Their sessions leave this phone, and any recording for them that has not synced will not reach them. To link again you will need their new code.',
            confirmLabel: 'Unlink',
            destructive: true,
        });
        if (!agreed) return;
        await attempt(async () => {
            await sync.revokeLink(linkId);
            leave();
            toast.show({ tone: 'success', message: `${displayName} is no longer linked` });
        });
    };

    return <IconTarget icon="account-remove-outline" label="Unlink player" disabled={busy} onPress={unlink} />;
}
