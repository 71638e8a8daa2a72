import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

interface Props {
    visible: boolean;
    title: string;
    onDismiss: () => void;
    children: ReactNode;
}

export function FormModal({ visible, title, onDismiss, children }: Props) {
    const { colors } = useAppTheme();
    return (
        <Portal>
            <KeyboardAvoidingView behavior="height" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
                <Modal
                    visible={visible}
                    onDismiss={onDismiss}
                    contentContainerStyle={[styles.modal, { backgroundColor: colors.surface }]}
                >
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <Text variant="titleLarge" role="heading">
                            {title}
                        </Text>
                        {children}
                    </ScrollView>
                </Modal>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const styles = StyleSheet.create({
    modal: { width: '90%', maxWidth: 440, maxHeight: '90%', alignSelf: 'center', borderRadius: 12 },
    content: { padding: 20, gap: 12 },
});
