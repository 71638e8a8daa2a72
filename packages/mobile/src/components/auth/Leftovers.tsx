import { StyleSheet, View } from 'react-native';
import { useObserved } from '../../hooks/useObserved';
import { account } from '../../services/account/instance';
import type { KeptAccount } from '../../services/account/keptAccounts';
import { serverName } from '../../services/api/serverAddress';
import { sensors } from '../../services/sensors/instance';
import { sync } from '../../services/sync/instance';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { Notice, useAttempt, useConfirm, useToast } from '../common';
import { unsyncedText } from '../settings/unsyncedText';

/** What signed-out accounts have left on this phone. If one has since been deleted, nothing else can remove it. */
export function Leftovers() {
    const leftovers = useObserved(account.kept.leftovers);
    const chosenServer = useObserved(account.server);
    // A recording outlives an expired sign-in, and is still writing.
    const recording = useAppSelector(selectIsRecording);
    const confirm = useConfirm();
    const toast = useToast();
    const { attempt } = useAttempt('account', { what: 'The data could not be removed.' });

    const nameOf = ({ emailHint, server }: KeptAccount) =>
        (emailHint ?? 'an earlier account') + (server && server !== chosenServer ? ` at ${serverName(server)}` : '');

    async function remove(kept: KeptAccount) {
        const unsynced = await sync.countQueue(kept.userId);
        const sure = await confirm({
            title: 'Remove from this phone?',
            message: `The sessions and notes of ${nameOf(kept)} leave this phone, and the server keeps what it has. ${
                unsynced.pending ? `${unsyncedText(unsynced)} That work` : 'Anything not yet sent'
            } is lost for good.`,
            confirmLabel: 'Remove',
            destructive: true,
        });
        if (!sure) return;
        await account.removeLeftovers(kept.userId);
        await sensors.eraseAccount(kept.userId);
        toast.show({ tone: 'success', message: 'Removed from this phone' });
    }

    if (recording || !leftovers.length) return null;
    return (
        <View style={styles.list}>
            {leftovers.map((kept) => (
                <Notice key={kept.userId} tone="info" action={{ label: 'Remove', onPress: () => void attempt(() => remove(kept)) }}>
                    This phone still holds data for {nameOf(kept)}.
                </Notice>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ list: { gap: 8, marginVertical: 8 } });
