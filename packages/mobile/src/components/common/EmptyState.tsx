import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { type Action, ActionButton } from './ActionButton';
import { DecorativeIcon } from './DecorativeIcon';
import { Text } from './Text';

interface Props {
    icon: string;
    title: string;
    message: string;
    action?: Action;
    otherAction?: Action;
}

export function EmptyState({ icon, title, message, action, otherAction }: Props) {
    const { colors } = useAppTheme();
    return (
        <View style={styles.centre}>
            <DecorativeIcon name={icon} size={64} color={colors.outline} />
            <Text variant="titleLarge" role="heading" style={styles.text}>
                {title}
            </Text>
            <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
                {message}
            </Text>
            {action ? (
                <ActionButton onPress={action.onPress} style={styles.action}>
                    {action.label}
                </ActionButton>
            ) : null}
            {otherAction ? (
                <ActionButton kind="tonal" onPress={otherAction.onPress} style={styles.action}>
                    {otherAction.label}
                </ActionButton>
            ) : null}
        </View>
    );
}

export function Loading({ label }: { label: string }) {
    return (
        <View style={styles.centre}>
            <ActivityIndicator size="large" color={useAppTheme().colors.primary} aria-label={label} />
            <Text variant="bodyMedium">{label}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 24 },
    text: { textAlign: 'center', maxWidth: 300 },
    action: { marginTop: 8, minWidth: 200 },
});
