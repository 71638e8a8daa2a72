import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { ActionButton, Hint, Text, useAttempt, useToast } from '../common';
import { shareText } from './shareText';

const LONGEST_LARGE_CODE = 8;

interface Props {
    code: string;
    /** What Share sends. */
    message: string;
    testID: string;
    /** What to do with it. */
    children: string;
}

export function CodeToShare({ code, message, testID, children }: Props) {
    const { text, tint } = useAppTheme().tones.primary;
    const toast = useToast();
    const { attempt } = useAttempt('account');

    const copy = async () => {
        const copied = await setStringAsync(code);
        toast.show(copied ? { tone: 'success', message: 'Code copied' } : { tone: 'error', message: "Couldn't copy the code" });
    };
    const share = async () => shareText?.(message);

    return (
        <>
            <View style={[styles.tile, { backgroundColor: tint }]}>
                <Text
                    testID={testID}
                    selectable
                    maxFontSizeMultiplier={1.2}
                    style={[styles.code, code.length <= LONGEST_LARGE_CODE && styles.large, { color: text }]}
                >
                    {code}
                </Text>
            </View>
            <Hint>{children}</Hint>
            <View style={styles.buttons}>
                <ActionButton kind="tonal" icon="content-copy" style={styles.button} onPress={() => attempt(copy)}>
                    Copy
                </ActionButton>
                {shareText ? (
                    <ActionButton kind="tonal" icon="share-variant" style={styles.button} onPress={() => attempt(share)}>
                        Share
                    </ActionButton>
                ) : null}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    tile: { borderRadius: 8, padding: 12 },
    code: { fontFamily: fonts.bold, fontSize: 18, textAlign: 'center' },
    large: { fontSize: 36, letterSpacing: 6 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1 },
});
