import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, type Tone } from '../../styles/theme';
import type { Action } from './ActionButton';
import { Notice } from './Notice';

interface Toast {
    tone?: Tone;
    message: string;
    action?: Action;
}

// Above the tab bar, or a screen's pinned button.
const BOTTOM_CLEARANCE = 92;
const ToastContext = createContext<{ show: (toast: Toast) => void }>({ show: () => undefined });

export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
    const [toast, setToast] = useState<Toast | null>(null);
    const value = useMemo(() => ({ show: setToast }), []);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(null), toast.action ? 5000 : 3000);
        return () => clearTimeout(timer);
    }, [toast]);

    const act = () => {
        setToast(null);
        toast?.action?.onPress();
    };

    return (
        <ToastContext value={value}>
            {children}
            {toast ? (
                <View
                    pointerEvents={toast.action ? 'auto' : 'none'}
                    style={[styles.toast, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
                >
                    <Notice tone={toast.tone} action={toast.action && { label: toast.action.label, onPress: act }}>
                        {toast.message}
                    </Notice>
                </View>
            ) : null}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    toast: { position: 'absolute', width: '92%', maxWidth: 520, alignSelf: 'center', borderRadius: 8, boxShadow: shadows.raised },
});
