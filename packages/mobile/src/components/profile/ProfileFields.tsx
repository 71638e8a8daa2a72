import { type Control, useWatch } from 'react-hook-form';
import { RoleField } from '../auth/RoleField';
import { Field, Hint } from '../common';
import { ChoiceField } from './ChoiceField';
import { bowls, type ProfileFormValues } from './profileFormValues';

const SIDE_OPTIONS = [
    { value: 'left', label: 'Left' },
    { value: 'right', label: 'Right' },
];

const SKILL_OPTIONS = [
    { value: 'batting', label: 'Batting' },
    { value: 'bowling', label: 'Bowling' },
    { value: 'allround', label: 'All-round' },
];

export function ProfileFields({ control, choosesRole }: { control: Control<ProfileFormValues>; choosesRole?: boolean }) {
    const [role, primarySkill] = useWatch({ control, name: ['role', 'primarySkill'] });
    return (
        <>
            <Field
                control={control}
                name="displayName"
                label="Display name"
                autoComplete="name"
                autoCapitalize="words"
                hint={role === 'player' ? 'Your coaches see this name' : 'Your players see this name'}
            />
            {choosesRole ? (
                <>
                    <RoleField control={control} name="role" label="Role" answered />
                    <Hint>
                        Your role is fixed once saved.{' '}
                        {role === 'player'
                            ? 'Players get an invite code for their coach, in Settings.'
                            : 'Coaches link players by their invite codes.'}
                    </Hint>
                </>
            ) : null}
            <ChoiceField control={control} name="battingHand" label="Batting hand" options={SIDE_OPTIONS} />
            <ChoiceField control={control} name="bowlingArm" label="Bowling arm" options={SIDE_OPTIONS} />
            <ChoiceField control={control} name="primarySkill" label="Primary skill" options={SKILL_OPTIONS} />
            {bowls({ role, primarySkill }) ? (
                <Field
                    control={control}
                    name="usualWeeklyOvers"
                    label="Overs in a usual week"
                    inputMode="decimal"
                    hint="Optional. Your workload is compared with this until you have four weeks of sessions."
                />
            ) : null}
        </>
    );
}
