import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { layout, useAppTheme } from '../../styles/theme';
import { useCoverScreens } from './DialogHost';
import { Text } from './Text';

interface Props {
    title: string;
    /** A question has rounder corners than a form. */
    kind?: 'form' | 'question';
    onDismiss: () => void;
    /** With a footer, it and the title and header stay in place while the rest scrolls. */
    footer?: ReactNode;
    header?: ReactNode;
    children: ReactNode;
}

function OpenModal({ title, kind = 'form', onDismiss, header, footer, children }: Props) {
    const { colors } = useAppTheme();
    useCoverScreens();
    const heading = (
        <Text variant="titleLarge" role="heading" maxFontSizeMultiplier={1.5}>
            {title}
        </Text>
    );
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
                        {footer ? (
                            <View role="dialog" aria-label={title} style={styles.pinned}>
                                <View style={[styles.content, styles.head]}>
                                    {heading}
                                    {header}
                                </View>
                                <ScrollView
                                    tabIndex={0}
                                    keyboardShouldPersistTaps="handled"
                                    contentContainerStyle={[styles.content, styles.body]}
                                >
                                    {children}
                                </ScrollView>
                                <View style={[styles.content, styles.foot]}>{footer}</View>
                            </View>
                        ) : (
                            <ScrollView
                                role="dialog"
                                aria-label={title}
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={styles.content}
                            >
                                {heading}
                                {children}
                            </ScrollView>
                        )}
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
    pinned: { flexShrink: 1 },
    head: { paddingBottom: 8 },
    body: { paddingVertical: 4 },
    foot: { paddingTop: 12, gap: 8 },
});
