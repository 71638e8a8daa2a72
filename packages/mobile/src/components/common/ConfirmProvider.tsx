import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { ActionButton } from './ActionButton';
import { FormModal } from './FormModal';

interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
    const { colors } = useAppTheme();
    const [asked, setAsked] = useState<(Question & { resolve: (confirmed: boolean) => void }) | null>(null);
    const confirm = useCallback((question: Question) => {
        // A dialog avoids only a keyboard that opens after it.
        Keyboard.dismiss();
        return new Promise<boolean>((resolve) => setAsked({ ...question, resolve }));
    }, []);

    const answer = (confirmed: boolean) => {
        asked?.resolve(confirmed);
        setAsked(null);
    };

    return (
        <ConfirmContext value={confirm}>
            {children}
            {asked ? (
                <FormModal visible kind="question" title={asked.title} onDismiss={() => answer(false)}>
                    <Text variant="bodyMedium">{asked.message}</Text>
                    <View style={styles.actions}>
                        <ActionButton kind="text" onPress={() => answer(false)}>
                            {asked.cancelLabel ?? 'Cancel'}
                        </ActionButton>
                        <ActionButton
                            kind="text"
                            testID="confirm"
                            textColor={asked.destructive ? colors.error : undefined}
                            onPress={() => answer(true)}
                        >
                            {asked.confirmLabel}
                        </ActionButton>
                    </View>
                </FormModal>
            ) : null}
        </ConfirmContext>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8, marginBottom: -8 },
});
