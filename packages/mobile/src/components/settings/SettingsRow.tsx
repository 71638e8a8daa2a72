import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon, Hint, Text } from '../common';

interface Props {
    icon: string;
    title: string;
    detail?: string;
    /** A row either opens a screen or carries its own control. */
    onPress?: () => void;
    control?: ReactNode;
}

// With less room than this for the words, the control drops to a line of its own.
const MIN_TEXT_WIDTH = 110;

export function SettingsRow({ icon, title, detail, onPress, control }: Props) {
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const row = (
        <View style={styles.row}>
            <DecorativeIcon name={icon} size={24} color={colors.primary} />
            <View style={[styles.text, { flexBasis: control ? MIN_TEXT_WIDTH * fontScale : 0 }]}>
                <Text variant="bodyLarge">{title}</Text>
                {detail ? <Hint>{detail}</Hint> : null}
            </View>
            {onPress ? <DecorativeIcon name="chevron-right" size={24} color={colors.onSurfaceVariant} /> : control}
        </View>
    );
    return onPress ? (
        <TouchableRipple role="button" aria-label={title} onPress={onPress} style={styles.target}>
            {row}
        </TouchableRipple>
    ) : (
        row
    );
}

const styles = StyleSheet.create({
    // Reaches the edges of its card, so that a press lights the whole row.
    target: { marginHorizontal: -16, paddingHorizontal: 16 },
    row: {
        minHeight: 56,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: 14,
        rowGap: 6,
        paddingVertical: 8,
    },
    text: { flexGrow: 1, flexShrink: 1 },
});
