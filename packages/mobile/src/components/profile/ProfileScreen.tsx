import type { UserProfile } from '@cricket/shared/contract';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { SubmitButton } from '../auth/SubmitButton';
import { Screen, Section, useToast } from '../common';
import { InviteCodeCard } from '../settings/InviteCodeCard';
import { CareerCard } from './CareerCard';
import { ProfileFields } from './ProfileFields';
import { useLeaveGuard } from './useLeaveGuard';
import { useProfileForm } from './useProfileForm';

function ProfileEditor({ profile }: { profile: UserProfile }) {
    const toast = useToast();
    const { control, isDirty, submission } = useProfileForm(profile, () =>
        toast.show({ tone: 'success', message: 'Profile saved' })
    );
    useLeaveGuard(isDirty);
    return (
        <Screen title="Profile" footer={<SubmitButton submission={submission}>Save profile</SubmitButton>}>
            {profile.role === 'player' ? <CareerCard profile={profile} /> : null}
            {profile.inviteCode ? <InviteCodeCard code={profile.inviteCode} /> : null}
            <Section title="Details">
                <ProfileFields control={control} />
            </Section>
        </Screen>
    );
}

export function ProfileScreen() {
    const profile = useAppSelector(selectProfile);
    return profile && <ProfileEditor profile={profile} />;
}
