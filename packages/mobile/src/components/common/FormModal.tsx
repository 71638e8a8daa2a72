import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { layout, useAppTheme } from '../../styles/theme';
import { useCoverScreens } from './DialogHost';

interface Props {
    title: string;
    /** A question has rounder corners than a form. */
    kind?: 'form' | 'question';
    onDismiss: () => void;
    children: ReactNode;
}

function OpenModal({ title, kind = 'form', onDismiss, children }: Props) {
    const { colors } = useAppTheme();
    useCoverScreens();
    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {/* Paper's modal fills its parent, padding included, so it needs a parent that the keyboard shrinks. */}
                <View style={styles.fill}>
                    <Modal
                        visible
                        onDismiss={onDismiss}
                        contentContainerStyle={[styles.modal, styles[kind], { backgroundColor: colors.surface }]}
                    >
                        <ScrollView
                            role="dialog"
                            aria-label={title}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            <Text variant="titleLarge" role="heading" maxFontSizeMultiplier={1.5}>
                                {title}
                            </Text>
                            {children}
                        </ScrollView>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

export const FormModal = ({ visible, ...modal }: Props & { visible: boolean }) => (visible ? <OpenModal {...modal} /> : null);

const styles = StyleSheet.create({
    fill: { flex: 1 },
    modal: { width: '90%', maxWidth: layout.panel, maxHeight: '90%', alignSelf: 'center' },
    form: { borderRadius: 12 },
    question: { borderRadius: 28, padding: 4 },
    content: { padding: 20, gap: 12 },
});
