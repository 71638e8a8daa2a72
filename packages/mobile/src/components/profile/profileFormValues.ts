import { LIMITS, type ProfileInput, profileSchema } from '@cricket/shared/contract';
import { BALLS_PER_OVER, shortOvers } from '@cricket/shared/training';
import { type InferType, string } from 'yup';

const MAX_OVERS = LIMITS.usualWeeklyDeliveries / BALLS_PER_OVER;

/** Reads overs as a scorer writes them: "2.2" is 14 deliveries. NaN for anything else. */
function deliveriesIn(overs: string): number {
    const [, whole, balls = 0] = /^(\d+)(?:[.,]([0-5]))?$/.exec(overs) ?? [];
    return Number(whole) * BALLS_PER_OVER + Number(balls);
}

const isValidOvers = (overs: string) => overs === '' || deliveriesIn(overs) <= LIMITS.usualWeeklyDeliveries;

export const bowls = ({ role, primarySkill }: Pick<ProfileInput, 'role' | 'primarySkill'>): boolean =>
    role === 'player' && primarySkill !== 'batting';

/** The profile, with the usual week in overs, which is how bowlers count it. */
export const profileFormSchema = profileSchema.omit(['usualWeeklyDeliveries']).shape({
    usualWeeklyOvers: string()
        .trim()
        .defined()
        .test(
            'overs',
            `Enter up to ${MAX_OVERS} overs, such as 12 or 12.3`,
            (overs, { parent }) => !bowls(parent) || isValidOvers(overs)
        ),
});

export type ProfileFormValues = InferType<typeof profileFormSchema>;

export function toFormValues(profile: ProfileInput): ProfileFormValues {
    const { role, displayName, battingHand, bowlingArm, primarySkill, units, usualWeeklyDeliveries } = profile;
    const usualWeeklyOvers = usualWeeklyDeliveries === null ? '' : shortOvers(usualWeeklyDeliveries);
    return { role, displayName, battingHand, bowlingArm, primarySkill, units, usualWeeklyOvers };
}

export function toProfileInput({ usualWeeklyOvers: overs, ...profile }: ProfileFormValues): ProfileInput {
    return { ...profile, usualWeeklyDeliveries: bowls(profile) && overs !== '' ? deliveriesIn(overs) : null };
}
