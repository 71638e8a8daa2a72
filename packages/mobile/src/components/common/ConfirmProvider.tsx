import {
    createContext,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
    useCallback,
    useContext,
    useEffect,
    useRef,
    useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { ActionButton } from './ActionButton';
import { FormModal } from './FormModal';
import { Text } from './Text';

interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

type Asked = Question & { answer: (confirmed: boolean) => void };

const ConfirmContext = createContext<Dispatch<SetStateAction<Asked | null>>>(() => undefined);

/** A question is cancelled when the component that asked it goes, since it may name someone in an account that has been signed out. */
export function useConfirm(): (question: Question) => Promise<boolean> {
    const setAsked = useContext(ConfirmContext);
    const latest = useRef<Asked>(null);
    useEffect(() => () => latest.current?.answer(false), []);
    return useCallback(
        (question) => {
            // A dialog avoids only a keyboard that opens after it.
            Keyboard.dismiss();
            return new Promise((resolve) => {
                const asked: Asked = {
                    ...question,
                    answer(confirmed) {
                        resolve(confirmed);
                        setAsked((shown) => (shown === asked ? null : shown));
                    },
                };
                setAsked((latest.current = asked));
            });
        },
        [setAsked]
    );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
    const { colors } = useAppTheme();
    const [asked, setAsked] = useState<Asked | null>(null);

    return (
        <ConfirmContext value={setAsked}>
            {children}
            {asked ? (
                <FormModal visible kind="question" title={asked.title} onDismiss={() => asked.answer(false)}>
                    <Text variant="bodyMedium">{asked.message}</Text>
                    <View style={styles.actions}>
                        <ActionButton kind="text" onPress={() => asked.answer(false)}>
                            {asked.cancelLabel ?? 'Cancel'}
                        </ActionButton>
                        <ActionButton
                            kind="text"
                            testID="confirm"
                            textColor={asked.destructive ? colors.error : undefined}
                            onPress={() => asked.answer(true)}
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
