import type { UserProfile } from '@cricket/shared/contract';
import { Keyboard } from 'react-native';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { SubmitButton } from '../auth/SubmitButton';
import { Hint, Screen, Section, useToast } from '../common';
import { ProfileFields } from './ProfileFields';
import { changedFields } from './profileFormValues';
import { useLeaveGuard } from './useLeaveGuard';
import { useProfileForm } from './useProfileForm';

function ProfileEditor({ profile }: { profile: UserProfile }) {
    const toast = useToast();
    const { control, isDirty, submission } = useProfileForm(profile, async (input) => {
        const changed = changedFields(input, profile);
        if (changed) await sync.editProfile(changed);
        // The keyboard would hide the toast, which is the only sign of the save.
        Keyboard.dismiss();
        toast.show({ tone: 'success', message: 'Profile saved' });
    });
    useLeaveGuard(isDirty);
    return (
        <Screen narrow title="Edit profile" footer={<SubmitButton submission={submission}>Save profile</SubmitButton>}>
            <Section>
                <ProfileFields control={control} />
            </Section>
            <Hint>{`This is a ${profile.role}’s account. The role cannot be changed.`}</Hint>
        </Screen>
    );
}

export function EditProfileScreen() {
    const profile = useAppSelector(selectProfile);
    return profile && <ProfileEditor profile={profile} />;
}
