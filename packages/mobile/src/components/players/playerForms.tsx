// What the forms that add and edit managed players share.
import type { ProfileInput } from '@cricket/shared/contract';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Refusal } from '../../services/failure';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon, goBack, Text, useToast } from '../common';
import { useLeaveGuard } from '../profile/useLeaveGuard';

/** A pace-bowling all-rounder, so that the age limits hold until the coach says otherwise. */
export const NEW_PLAYER: ProfileInput = {
    role: 'player',
    displayName: '',
    battingHand: 'right',
    bowlingArm: 'right',
    primarySkill: 'allround',
    bowlingStyle: 'pace',
    units: 'kmh',
    usualWeeklyDeliveries: null,
};

/** Guards unsaved changes until `doneMessage` is set, and then shows it and goes back. */
export function useLeaveWhenDone(doneMessage: string | null, hasChanges: boolean): void {
    const toast = useToast();
    useLeaveGuard(hasChanges && !doneMessage);
    useEffect(() => {
        if (!doneMessage) return;
        toast.show({ tone: 'success', message: doneMessage });
        goBack();
    }, [doneMessage, toast]);
}

export function useConsent(label: string) {
    const { colors } = useAppTheme();
    const [agreed, setAgreed] = useState(false);
    return {
        requireConsent() {
            if (!agreed) throw new Refusal('Tick the box to confirm that they have agreed.');
        },
        consentBox: (
            <Pressable
                role="checkbox"
                aria-label={label}
                aria-checked={agreed}
                onPress={() => setAgreed(!agreed)}
                style={({ pressed }) => [styles.box, pressed && { backgroundColor: colors.surfaceVariant }]}
            >
                <DecorativeIcon name={agreed ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} color={colors.primary} />
                <Text variant="bodyMedium" style={styles.label}>
                    {label}
                </Text>
            </Pressable>
        ),
    };
}

const styles = StyleSheet.create({
    box: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: 8 },
    label: { flex: 1 },
});
