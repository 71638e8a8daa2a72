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

const STYLE_OPTIONS = [
    { value: 'pace', label: 'Pace' },
    { value: 'spin', label: 'Spin' },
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
                <>
                    <ChoiceField control={control} name="bowlingStyle" label="Pace or spin" options={STYLE_OPTIONS} />
                    <Field
                        control={control}
                        name="usualWeeklyOvers"
                        label="Overs in a usual week"
                        inputMode="decimal"
                        hint="Optional. Over the last month, so 0 after a break. Your first weeks are compared with it."
                    />
                </>
            ) : null}
            {role === 'player' ? (
                <Field
                    control={control}
                    name="birthMonth"
                    label="Month of birth"
                    placeholder="3/2014"
                    keyboardType="numbers-and-punctuation"
                    autoCorrect={false}
                    hint={
                        bowls({ role, primarySkill })
                            ? 'Optional. It sets the limits for pace bowlers under 19. A linked coach sees only the age group.'
                            : 'Optional. A linked coach sees only the age group.'
                    }
                />
            ) : null}
        </>
    );
}
