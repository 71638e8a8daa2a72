import { LIMITS, plainNumber, type ProfileEdit, type ProfileInput, profileSchema } from '@cricket/shared/contract';
import { readOvers, shortOvers } from '@cricket/shared/training';
import { type InferType, string, type StringSchema } from 'yup';
import { birthMonthText, readBirthMonth } from './birthMonth';

const readUsualOvers = (overs: string) => (plainNumber(overs) ? readOvers(overs, LIMITS.usualWeeklyDeliveries) : null);

export const bowls = ({ role, primarySkill }: Pick<ProfileInput, 'role' | 'primarySkill'>): boolean =>
    role === 'player' && primarySkill !== 'batting';

/** The profile, with the usual week in overs, which is how bowlers count it. */
export const profileFormSchema = profileSchema
    .omit(['usualWeeklyDeliveries', 'bowlingLimits', 'weeklyTarget', 'targetSpeeds'])
    .shape({
        birthMonth: string()
            .defined()
            .test('month', (typed, { parent, createError }) => {
                const message = parent.role === 'player' && readBirthMonth(typed).problem;
                return message ? createError({ message }) : true;
            }),
        usualWeeklyOvers: string()
            .trim()
            .defined()
            .test('overs', (overs, { parent, createError }) => {
                const message = bowls(parent) && readUsualOvers(overs)?.problem;
                return message ? createError({ message }) : true;
            }),
    });

export const playerFormSchema = profileFormSchema.shape({
    displayName: (profileSchema.fields.displayName as StringSchema<string>).required("Enter the player's name"),
});

export type ProfileFormValues = InferType<typeof profileFormSchema>;

export function toFormValues(profile: ProfileInput): ProfileFormValues {
    const {
        role,
        displayName,
        battingHand,
        bowlingArm,
        primarySkill,
        units,
        usualWeeklyDeliveries,
        bowlingStyle = 'pace',
    } = profile;
    const usualWeeklyOvers = usualWeeklyDeliveries === null ? '' : shortOvers(usualWeeklyDeliveries);
    const birthMonth = birthMonthText(profile.birthMonth);
    return { role, displayName, battingHand, bowlingArm, primarySkill, units, usualWeeklyOvers, bowlingStyle, birthMonth };
}

/** While the overs are hidden they stay as `saved` has them. */
export function toProfileInput({ usualWeeklyOvers, ...profile }: ProfileFormValues, saved: ProfileInput): ProfileInput {
    const typed = readUsualOvers(usualWeeklyOvers)?.balls ?? null;
    const birthMonth = profile.role === 'player' ? readBirthMonth(profile.birthMonth).birthMonth : null;
    return { ...profile, birthMonth, usualWeeklyDeliveries: bowls(profile) ? typed : saved.usualWeeklyDeliveries };
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** Null when nothing differs. */
export function changedFields(input: ProfileInput, saved: ProfileInput): ProfileEdit | null {
    const changed = Object.entries(input).filter(([field, value]) => !isSame(value, saved[field as keyof ProfileInput]));
    return changed.length ? Object.fromEntries(changed) : null;
}
