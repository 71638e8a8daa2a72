import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { type Tone, useAppTheme } from '../../styles/theme';
import { type Action, ActionButton } from './ActionButton';

export function Notice({ tone = 'info', action, children }: { tone?: Tone; action?: Action; children: ReactNode }) {
    const { text, tint } = useAppTheme().tones[tone];
    return (
        <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tint }]}>
            <Text variant="bodyMedium" style={[styles.message, { color: text }]}>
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
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: 12, paddingRight: 8 },
});
