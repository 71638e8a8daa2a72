import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

const MODES = { filled: 'contained', tonal: 'contained-tonal', outlined: 'outlined', danger: 'outlined', text: 'text' } as const;

export interface Action {
    label: string;
    onPress: () => void;
}

export function ActionButton({ kind = 'filled', style, ...props }: Omit<ButtonProps, 'mode'> & { kind?: keyof typeof MODES }) {
    const { colors } = useAppTheme();
    const danger = kind === 'danger';
    return (
        <Button
            mode={MODES[kind]}
            accessibilityLabel={typeof props.children === 'string' ? props.children : undefined}
            textColor={danger ? colors.error : undefined}
            style={[styles.button, danger && !props.disabled && { borderColor: colors.error }, style]}
            contentStyle={kind === 'filled' ? styles.main : styles.secondary}
            labelStyle={kind === 'filled' && styles.mainLabel}
            {...props}
            disabled={props.disabled || props.loading}
        />
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: 20 },
    main: { minHeight: 56 },
    secondary: { minHeight: 48 },
    mainLabel: { fontSize: 16 },
});
