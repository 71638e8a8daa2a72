import { boolean, type InferType, number, object, string } from 'yup';
import { profileSchema, typedCode, userProfileSchema } from './account';
import { bowlingFields, rosterLoadSchema } from './bowling';
import { about, choice, count, id, timestamp } from './fields';
import { LIMITS, SESSION_TYPES } from './values';

export const linkRequestSchema = object({
    inviteCode: typedCode()
        .required("Enter the player's code")
        .length(LIMITS.inviteCodeLength, `A code has ${LIMITS.inviteCodeLength} letters and digits`),
});

export const linkChangeSchema = object({ status: choice(['revoked'] as const) });

export const coachLinkSchema = object({
    id: id(),
    coachId: id(),
    playerId: id(),
    status: choice(['active', 'revoked'] as const),
    createdAt: timestamp(),
});

export const namedLinkSchema = coachLinkSchema.shape({ displayName: string().required().meta(about("The other side's name")) });

export const rosterPlayerSchema = userProfileSchema
    .pick([
        'id',
        'displayName',
        'battingHand',
        'bowlingArm',
        'primarySkill',
        'usualWeeklyDeliveries',
        'bowlingStyle',
        'bowlingLimits',
        'weeklyTarget',
        'targetSpeeds',
    ])
    .concat(rosterLoadSchema)
    .shape({
        linkId: id(),
        managed: boolean().required().meta(about('The player has no sign-in, and this coach keeps their data')),
        birthMonth: bowlingFields.birthMonth.meta(about('YYYY-MM. Only for a managed player')),
        lastSessionAt: timestamp().nullable(),
        lastSessionType: choice(SESSION_TYPES).nullable(),
        utcOffsetMin: number().integer().nullable().defined().meta(about("The last session's, which sets the player's day")),
        revision: count().meta(about("The player's change counter: a coach's phone lists their sessions again only when it moves")),
    });

/** A player with no sign-in. The caller chooses the id, so that a phone can record for them before the server has heard of them. */
export const newPlayerSchema = profileSchema.omit(['role', 'units']).shape({
    id: id(),
    consent: boolean()
        .required('Confirm that the player, or a parent, has agreed')
        .oneOf([true], 'Confirm that the player, or a parent, has agreed')
        .meta(about('The player, or a parent, has agreed')),
});

export const handoverSchema = object({
    code: string()
        .required()
        .meta(about(`Works once, within ${LIMITS.handoverDays} days`)),
});

export type NewPlayer = InferType<typeof newPlayerSchema>;
export type Handover = InferType<typeof handoverSchema>;
export type CoachLink = InferType<typeof coachLinkSchema>;
export type NamedLink = InferType<typeof namedLinkSchema>;
export type RosterPlayer = InferType<typeof rosterPlayerSchema>;
