import type { RosterPlayer } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { sync } from '../../services/sync/instance';
import { useConfirm, useToast } from '../common';
import { useAction } from '../settings/useAction';

export function UnlinkButton({ player: { displayName, linkId } }: { player: RosterPlayer }) {
    const confirm = useConfirm();
    const toast = useToast();
    const { busy, run } = useAction();

    const unlink = async () => {
        const agreed = await confirm({
            title: `Unlink ${displayName}?`,
            message:
                'Their sessions leave this phone, and any recording for them that has not synced will not reach them. To link again you will need their new code.',
            confirmLabel: 'Unlink',
            destructive: true,
        });
        if (!agreed) return;
        await run(async () => {
            await sync.revokeLink(linkId);
            router.dismissTo('/players');
            toast.show({ tone: 'success', message: `${displayName} is no longer linked` });
        });
    };

    return (
        <IconButton
            icon="account-remove-outline"
            accessibilityLabel="Unlink player"
            disabled={busy}
            onPress={unlink}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({ button: { width: 48, height: 48, margin: 0 } });
