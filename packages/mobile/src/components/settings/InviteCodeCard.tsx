import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { sync } from '../../services/sync/instance';
import { fonts, useAppTheme } from '../../styles/theme';
import { ActionButton, Hint, Section, useAttempt, useConfirm, useToast } from '../common';
import { inviteMessage } from '../players/inviteMessage';
import { shareText } from './shareText';

export function InviteCodeCard({ code }: { code: string }) {
    const { text, tint } = useAppTheme().tones.primary;
    const toast = useToast();
    const confirm = useConfirm();
    const passing = useAttempt('account');
    const renewal = useAttempt('account');

    const copy = async () => {
        const copied = await setStringAsync(code);
        toast.show(copied ? { tone: 'success', message: 'Code copied' } : { tone: 'error', message: "Couldn't copy the code" });
    };
    const share = async () => shareText?.(inviteMessage(code));
    const renew = async () => {
        const message = 'This code stops working. Coaches who are already linked stay linked.';
        if (await confirm({ title: 'Change your code?', message, confirmLabel: 'Change code' })) {
            await renewal.attempt(() => sync.renewInviteCode());
        }
    };

    return (
        <Section
            title="Invite code"
            action={
                <ActionButton kind="text" loading={renewal.busy} onPress={renew}>
                    New code
                </ActionButton>
            }
        >
            <View style={[styles.tile, { backgroundColor: tint }]}>
                <Text testID="invite-code" selectable maxFontSizeMultiplier={1.2} style={[styles.code, { color: text }]}>
                    {code}
                </Text>
            </View>
            <Hint>Give it to your coach. Any coach who has it can link to you.</Hint>
            <View style={styles.buttons}>
                <ActionButton kind="tonal" icon="content-copy" style={styles.button} onPress={() => passing.attempt(copy)}>
                    Copy
                </ActionButton>
                {shareText ? (
                    <ActionButton kind="tonal" icon="share-variant" style={styles.button} onPress={() => passing.attempt(share)}>
                        Share
                    </ActionButton>
                ) : null}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    tile: { borderRadius: 8, padding: 12 },
    code: { fontFamily: fonts.bold, fontSize: 36, letterSpacing: 6, textAlign: 'center' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1 },
});
