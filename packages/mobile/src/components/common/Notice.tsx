import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Tone, useAppTheme } from '../../styles/theme';
import { type Action, ActionButton } from './ActionButton';
import { Text } from './Text';

/** With less room than this for the words, the action goes under them. */
const MESSAGE_WIDTH = 170;

export function Notice({ tone = 'info', action, children }: { tone?: Tone; action?: Action; children: ReactNode }) {
    const { text, tint } = useAppTheme().tones[tone];
    const { fontScale } = useWindowDimensions();
    return (
        <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }]}>
            <Text variant="bodyMedium" style={[styles.message, { color: text, flexBasis: MESSAGE_WIDTH * fontScale }]}>
                {children}
            </Text>
            {action ? (
                <ActionButton kind="text" textColor={text} onPress={action.onPress}>
                    {action.label}
                </ActionButton>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        borderRadius: 8,
        paddingLeft: 12,
        paddingRight: 4,
    },
    message: { flexGrow: 1, flexShrink: 1, paddingVertical: 12, paddingRight: 8 },
});
