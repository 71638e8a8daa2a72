import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { ActionButton } from './ActionButton';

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
    const confirm = useCallback((question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })), []);

    const answer = (confirmed: boolean) => {
        asked?.resolve(confirmed);
        setAsked(null);
    };

    return (
        <ConfirmContext value={confirm}>
            {children}
            {asked ? (
                <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
                    <Dialog.Title>{asked.title}</Dialog.Title>
                    <Dialog.Content>
                        <Text variant="bodyLarge">{asked.message}</Text>
                    </Dialog.Content>
                    <Dialog.Actions style={styles.actions}>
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
                    </Dialog.Actions>
                </Dialog>
            ) : null}
        </ConfirmContext>
    );
}

const styles = StyleSheet.create({
    dialog: { width: '88%', maxWidth: 440, alignSelf: 'center' },
    actions: { flexWrap: 'wrap' },
});
