import { type InferType, number, object, string } from 'yup';
import { bowlingFields } from './bowling';
import { about, choice, id, text, textUpTo, tidy, timestamp, wholeNumber } from './fields';
import { plainText } from './text';
import { LIMITS, ROLES, SIDES, SKILLS, UNITS } from './values';

const email = text()
    .transform(tidy((value) => plainText(value).trim().toLowerCase()))
    .required('Enter your email')
    .max(254, 'That email is too long')
    .email('Enter a valid email');

// Accounts that already have an address such as name@example still sign in with it.
const newEmail = email.test('has-ending', 'Enter the whole email, with its ending, such as .com', (value) =>
    /@.+\.[a-z][a-z\d-]+$/.test(value ?? '')
);

// Passwords travel as typed. The server hashes their `plainText`, so that is what the limits measure.
const existingPassword = text().required('Enter your password').max(1024, 'That password is too long');

const newPassword = text()
    .required('Choose a password')
    .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`)
    .test(
        'long-enough',
        `Use at least ${LIMITS.passwordMinLength} characters`,
        (value) => plainText(value ?? '').length >= LIMITS.passwordMinLength
    )
    .test(
        'fits-the-hash',
        `Use at most ${LIMITS.passwordMaxBytes} plain characters (accents and emoji take up more)`,
        (value) => new TextEncoder().encode(plainText(value ?? '')).length <= LIMITS.passwordMaxBytes
    );

/** A code as people type or paste it: any case, with spaces, dashes, quotes or a full stop. */
export const typedCode = () =>
    text().transform(
        tidy((value) =>
            plainText(value)
                .replace(/[\s.,'"\u200b-\u201f\u2212-]/g, '')
                .toUpperCase()
        )
    );

export const signUpSchema = object({
    email: newEmail,
    password: newPassword,
    role: choice(ROLES),
    handoverCode: typedCode()
        .length(LIMITS.handoverCodeLength, `A hand-over code has ${LIMITS.handoverCodeLength} letters and digits`)
        .optional()
        .meta(about('Makes the account that of the player whom a coach is handing over')),
});
export const signInSchema = object({ email, password: existingPassword });
export const refreshSchema = object({ refreshToken: text().required().max(512) });
export const resetRequestSchema = object({ email });
export const resetConfirmSchema = object({ email, code: typedCode().required('Enter the code').max(32), password: newPassword });
export const passwordChangeSchema = object({ currentPassword: existingPassword, password: newPassword });
export const emailChangeSchema = object({ email: newEmail, currentPassword: existingPassword });

export const TARGET_KMH = { least: 10, most: 160 } as const;

const targetSpeed = number().min(TARGET_KMH.least).max(TARGET_KMH.most).nullable().default(null);
const targetSpeedsSchema = object({ batting: targetSpeed, bowling: targetSpeed });

export type TargetSpeeds = InferType<typeof targetSpeedsSchema>;

export const profileSchema = object({
    role: choice(ROLES),
    displayName: textUpTo(LIMITS.displayNameLength).required('Enter your name'),
    battingHand: choice(SIDES),
    bowlingArm: choice(SIDES),
    primarySkill: choice(SKILLS),
    units: choice(UNITS),
    usualWeeklyDeliveries: wholeNumber(0, LIMITS.usualWeeklyDeliveries).nullable().default(null),
    ...bowlingFields,
    targetSpeeds: targetSpeedsSchema
        .nullable()
        .default(undefined)
        .optional()
        .meta(about('The bat speed and arm speed to aim for, in km/h. Left out, it changes nothing')),
});

export const tokensSchema = object({
    userId: id(),
    role: choice(ROLES),
    accessToken: string().required().meta(about('Lasts 15 minutes')),
    refreshToken: string().required(),
});

export const accountSchema = object({ email: string().required() });

export const resetDeliverySchema = object({ delivery: choice(['email', 'operator'] as const) });

export const userProfileSchema = profileSchema.shape({
    id: id().meta(about('The same as userId')),
    inviteCode: string().nullable().defined().meta(about('Null for a coach')),
    createdAt: timestamp(),
});

export const deletionRequestSchema = object({
    userId: id(),
    requestedAt: timestamp(),
    status: choice(['pending', 'done'] as const),
});

export type SignUp = InferType<typeof signUpSchema>;
export type SignIn = InferType<typeof signInSchema>;
export type ResetConfirm = InferType<typeof resetConfirmSchema>;
export type PasswordChange = InferType<typeof passwordChangeSchema>;
export type EmailChange = InferType<typeof emailChangeSchema>;
export type Account = InferType<typeof accountSchema>;
export type ProfileInput = InferType<typeof profileSchema>;
export type Tokens = InferType<typeof tokensSchema>;
export type ResetDelivery = InferType<typeof resetDeliverySchema>;
export type UserProfile = InferType<typeof userProfileSchema>;
export type DeletionRequest = InferType<typeof deletionRequestSchema>;
