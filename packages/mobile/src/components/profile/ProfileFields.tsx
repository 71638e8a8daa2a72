import { type Control, type FieldValues, type Path, useWatch } from 'react-hook-form';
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

export function BirthMonthField<Values extends FieldValues>(props: {
    control: Control<Values>;
    name: Path<Values>;
    label?: string;
    hint?: string;
    accessibilityLabel?: string;
}) {
    return (
        <Field label="Month of birth" placeholder="3/2014" keyboardType="numbers-and-punctuation" autoCorrect={false} {...props} />
    );
}

interface Props {
    control: Control<ProfileFormValues>;
    choosesRole?: boolean;
    /** A coach is filling it in for a player who has no account. */
    managed?: boolean;
    autoFocus?: boolean;
}

export function ProfileFields({ control, choosesRole, managed, autoFocus }: Props) {
    const [role, primarySkill] = useWatch({ control, name: ['role', 'primarySkill'] });
    const birthMonthHint = [
        'Optional.',
        bowls({ role, primarySkill }) && 'It sets the limits for pace bowlers under 19.',
        !managed && 'A linked coach sees only the age group.',
    ]
        .filter(Boolean)
        .join(' ');
    const nameHint = role === 'player' ? 'Your coaches see this name' : 'Your players see this name';
    return (
        <>
            <Field
                control={control}
                name="displayName"
                label={managed ? 'Name' : 'Display name'}
                autoComplete={managed ? 'off' : 'name'}
                autoFocus={autoFocus}
                autoCapitalize="words"
                hint={managed ? undefined : nameHint}
            />
            {managed ? <BirthMonthField control={control} name="birthMonth" hint={birthMonthHint} /> : null}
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
                        hint="Optional. Over the last month, so 0 after a break. The first weeks are compared with it."
                    />
                </>
            ) : null}
            {role === 'player' && !managed ? <BirthMonthField control={control} name="birthMonth" hint={birthMonthHint} /> : null}
        </>
    );
}
