import type { ProfileInput } from '@cricket/shared/contract';
import { account } from '../../services/account/instance';
import { selectAccount, selectEmail } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { AuthPanel } from '../auth/AuthPanel';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton } from '../common';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

const DEFAULTS: Omit<ProfileInput, 'role'> = {
    displayName: '',
    battingHand: 'right',
    bowlingArm: 'right',
    primarySkill: 'batting',
    units: 'kmh',
    usualWeeklyDeliveries: null,
};

export function ProfileSetupScreen() {
    const state = useAppSelector(selectAccount);
    const email = useAppSelector(selectEmail);
    const { control, submission } = useProfileForm(
        { ...DEFAULTS, role: state.phase === 'needsProfile' ? state.role : 'player' },
        (input) => account.details.saveProfile(input)
    );
    return (
        <AuthPanel
            title="Profile setup"
            subtitle={email}
            links={
                <ActionButton kind="text" onPress={() => void account.signOut()}>
                    Use another account
                </ActionButton>
            }
        >
            <ProfileFields control={control} choosesRole />
            <SubmitButton submission={submission}>Save profile</SubmitButton>
        </AuthPanel>
    );
}
