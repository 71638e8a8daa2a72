import { router } from 'expo-router';
import { useState } from 'react';
import { sync } from '../../services/sync/instance';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Hint, Screen, Section } from '../common';
import { ProfileFields } from '../profile/ProfileFields';
import { playerFormSchema } from '../profile/profileFormValues';
import { useProfileForm } from '../profile/useProfileForm';
import { NEW_PLAYER, useConsent, useLeaveWhenDone } from './playerForms';

export function AddPlayerScreen() {
    const [done, setDone] = useState<string | null>(null);
    const { requireConsent, consentBox } = useConsent('The player, or a parent, has agreed to my keeping their training record');
    const { control, isDirty, submission } = useProfileForm(
        NEW_PLAYER,
        async (player) => {
            requireConsent();
            await sync.addPlayers([player]);
            setDone(`${player.displayName} added`);
        },
        playerFormSchema
    );
    useLeaveWhenDone(done, isDirty);
    return (
        <Screen
            narrow
            title="Add player"
            footer={
                <>
                    {consentBox}
                    <SubmitButton submission={submission}>Add player</SubmitButton>
                </>
            }
        >
            <ActionButton kind="tonal" icon="format-list-bulleted" onPress={() => router.replace('/add-players')}>
                Paste a list of names
            </ActionButton>
            <Section>
                <ProfileFields managed autoFocus control={control} />
            </Section>
            <Hint>They need no email or phone. You can hand their record over to an account of their own later.</Hint>
        </Screen>
    );
}
