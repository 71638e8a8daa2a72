import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, DecorativeIcon, Hint, Text } from '../common';

interface Props {
    icon: string;
    label: string;
    value: string;
    onChange: () => void;
}

/** An answer that is already known, so that a form need not ask for it. */
export function ChosenRow({ icon, label, value, onChange }: Props) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
            <DecorativeIcon name={icon} size={24} color={colors.primary} />
            <View style={styles.words}>
                <Hint>{label}</Hint>
                <Text variant="labelLarge">{value}</Text>
            </View>
            <ActionButton kind="text" accessibilityLabel={`Change ${label.toLowerCase()}`} onPress={onChange}>
                Change
            </ActionButton>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        borderWidth: 1,
        borderRadius: 12,
        paddingLeft: 12,
        paddingRight: 4,
    },
    words: { flex: 1, paddingVertical: 8 },
});
