import * as contract from '@cricket/shared/contract';
import type { AnyObjectSchema } from 'yup';

const GZIP = 'application/gzip';
const BUNDLE = 'application/octet-stream';
const ZIP = 'application/zip';

export type Content = AnyObjectSchema | typeof GZIP | typeof BUNDLE | typeof ZIP;

export interface Operation {
    id: string;
    summary: string;
    /** Needs no access token. */
    open?: true;
    query?: AnyObjectSchema;
    body?: Content;
    replies: Record<number, [meaning: string, content?: Content]>;
    /** Beyond those that follow from taking a token, parameters or a body. */
    errors?: contract.ErrorCode[];
}

const { itemsOf, tokensSchema, userProfileSchema, coachLinkSchema, sessionSchema, coachNoteSchema } = contract;
const insights = itemsOf(contract.insightSchema);

/** Every route under /api, by its tag and then its method and path. */
export const OPERATIONS: Record<string, Record<string, Operation>> = {
    Server: {
        'GET /health': {
            id: 'checkHealth',
            summary: 'Check that the server can reach its database',
            open: true,
            replies: { 200: ['It can', contract.healthSchema] },
            errors: ['disk_full'],
        },
    },
    Accounts: {
        'POST /auth/signup': {
            id: 'signUp',
            summary: 'Create an account and sign in',
            open: true,
            body: contract.signUpSchema,
            replies: { 201: ['Signed in', tokensSchema] },
            errors: ['email_taken', 'wrong_code', 'too_often'],
        },
        'POST /auth/signin': {
            id: 'signIn',
            summary: 'Sign in',
            open: true,
            body: contract.signInSchema,
            replies: { 200: ['Signed in', tokensSchema] },
            errors: ['wrong_credentials', 'too_often'],
        },
        'POST /auth/refresh': {
            id: 'refresh',
            summary: 'Exchange a refresh token for new tokens',
            open: true,
            body: contract.refreshSchema,
            replies: { 200: ['The old refresh token stays good until a successor is itself exchanged', tokensSchema] },
            errors: ['signed_out', 'account_deleted'],
        },
        'POST /auth/signout': {
            id: 'signOut',
            summary: 'End a sign-in',
            open: true,
            body: contract.refreshSchema,
            replies: { 204: ['Both tokens have stopped working'] },
        },
        'POST /auth/reset': {
            id: 'requestReset',
            summary: 'Ask for a password reset code',
            open: true,
            body: contract.resetRequestSchema,
            replies: { 202: ['The same whether or not the address has an account', contract.resetDeliverySchema] },
            errors: ['too_often'],
        },
        'POST /auth/reset/confirm': {
            id: 'confirmReset',
            summary: 'Set a new password with a reset code',
            open: true,
            body: contract.resetConfirmSchema,
            replies: { 204: ['Every sign-in has ended'] },
            errors: ['wrong_code', 'too_often'],
        },
        'GET /account': {
            id: 'getAccount',
            summary: "Read the caller's email",
            replies: { 200: ['The account', contract.accountSchema] },
        },
        'GET /account/export': {
            id: 'exportAccount',
            summary: "Download all of the caller's data, or all of a managed player's",
            query: contract.exportQuerySchema,
            replies: { 200: ['profile.json, sessions.csv, events.csv, notes.csv and samples/SESSION/SENSOR.csv', ZIP] },
            errors: ['link_inactive', 'forbidden'],
        },
        'POST /account/email': {
            id: 'changeEmail',
            summary: 'Change the email',
            body: contract.emailChangeSchema,
            replies: { 200: ['The account, with its new email. Every sign-in carries on', contract.accountSchema] },
            errors: ['wrong_password', 'email_taken', 'too_often'],
        },
        'POST /account/password': {
            id: 'changePassword',
            summary: 'Change the password',
            body: contract.passwordChangeSchema,
            replies: { 204: ['The other sign-ins have ended'] },
            errors: ['wrong_password', 'too_often'],
        },
        'DELETE /account': {
            id: 'deleteAccount',
            summary: 'Delete the account and its data',
            replies: { 202: ['Every sign-in has ended, and the data is being removed', contract.deletionRequestSchema] },
        },
        'GET /profile': {
            id: 'getProfile',
            summary: "Read the caller's profile",
            replies: { 200: ['The profile', userProfileSchema] },
            errors: ['profile_missing'],
        },
        'PUT /profile': {
            id: 'saveProfile',
            summary: 'Save the profile. The first save fixes the role',
            body: contract.profileSchema,
            replies: { 200: ['The saved profile', userProfileSchema] },
            errors: ['role_fixed'],
        },
        'POST /profile/invite-code': {
            id: 'changeInviteCode',
            summary: "Replace a player's invite code",
            replies: { 200: ['The profile, with its new code', userProfileSchema] },
            errors: ['forbidden', 'profile_missing'],
        },
    },
    Links: {
        'POST /links': {
            id: 'linkPlayer',
            summary: 'As a coach, link to the player who holds a code',
            body: contract.linkRequestSchema,
            replies: { 200: ['The link was already active', coachLinkSchema], 201: ['The new link', coachLinkSchema] },
            errors: ['over_limit', 'forbidden', 'profile_missing', 'unknown_code', 'too_often'],
        },
        'GET /links': {
            id: 'listLinks',
            summary: "List the caller's active links",
            replies: { 200: ['Oldest first', itemsOf(contract.namedLinkSchema)] },
        },
        'PATCH /links/{id}': {
            id: 'revokeLink',
            summary: "End a link from either side, which changes the player's code",
            body: contract.linkChangeSchema,
            replies: { 200: ['The ended link, also when repeated', coachLinkSchema] },
            errors: ['not_found', 'forbidden'],
        },
        'GET /players': {
            id: 'listPlayers',
            summary: "List a coach's players",
            replies: { 200: ['By name', itemsOf(contract.rosterPlayerSchema)] },
            errors: ['forbidden'],
        },
        'POST /players': {
            id: 'addPlayer',
            summary: 'As a coach, add a player who has no account',
            body: contract.newPlayerSchema,
            replies: {
                200: ['They were already added', contract.rosterPlayerSchema],
                201: ['The player', contract.rosterPlayerSchema],
            },
            errors: ['over_limit', 'forbidden', 'profile_missing', 'id_taken', 'deleted'],
        },
        'PATCH /players/{id}': {
            id: 'editPlayer',
            summary: "Change fields of a managed player's profile",
            body: contract.profileEditSchema,
            replies: { 200: ['The player', contract.rosterPlayerSchema] },
            errors: ['forbidden', 'link_inactive'],
        },
        'DELETE /players/{id}': {
            id: 'deletePlayer',
            summary: 'Delete a managed player and their data',
            replies: { 204: ['Access has ended, and the data is being removed. Also when repeated'] },
            errors: ['forbidden', 'link_inactive'],
        },
        'POST /players/{id}/handover': {
            id: 'handOverPlayer',
            summary: 'Get a code with which a managed player signs up',
            replies: { 200: ['The code, which ends any earlier one', contract.handoverSchema] },
            errors: ['forbidden', 'link_inactive'],
        },
    },
    Sessions: {
        'POST /sessions': {
            id: 'uploadSession',
            summary: 'Store a finished session',
            body: contract.uploadSchema,
            replies: {
                200: ['It was already stored, and is unchanged. A recorder whose link has ended gets no body', sessionSchema],
                201: ['The stored session', sessionSchema],
            },
            errors: ['over_limit', 'disk_full', 'link_inactive', 'id_taken', 'already_imported', 'deleted'],
        },
        'GET /sessions': {
            id: 'listSessions',
            summary: "List a player's sessions, newest first, and later what has changed",
            query: contract.sessionListSchema,
            replies: { 200: ['Follow the cursor while hasMore, and keep the last one', contract.sessionPageSchema] },
            errors: ['link_inactive', 'cursor_expired'],
        },
        'GET /sessions/{id}': {
            id: 'getSession',
            summary: 'Read a session with its events',
            replies: { 200: ['The session', contract.sessionWithEventsSchema] },
            errors: ['not_found'],
        },
        'PATCH /sessions/{id}': {
            id: 'editSession',
            summary: 'As its player, correct a session or mark its notes read',
            body: contract.sessionEditSchema,
            replies: { 200: ['The session as it now stands', sessionSchema] },
            errors: ['forbidden', 'not_found', 'deleted'],
        },
        'DELETE /sessions/{id}': {
            id: 'deleteSession',
            summary: 'As its player, delete a session',
            replies: { 204: ['Also when repeated, or when the caller has no such session. They can no longer upload that id'] },
            errors: ['forbidden'],
        },
        'POST /sessions/{id}/chunks/{sensorId}/{seq}': {
            id: 'uploadChunk',
            summary: "As its player or recorder, store ten seconds of one sensor's samples",
            body: GZIP,
            replies: { 204: ['Stored, also when repeated'] },
            errors: ['over_limit', 'disk_full', 'forbidden', 'not_found', 'chunk_differs', 'deleted'],
        },
        'POST /sessions/{id}/chunks': {
            id: 'uploadChunks',
            summary: 'As its player or recorder, store a bundle of chunks: all of them or none',
            body: BUNDLE,
            replies: { 204: ['Stored, also when some are repeats'] },
            errors: ['over_limit', 'disk_full', 'forbidden', 'not_found', 'chunk_differs', 'deleted'],
        },
        'GET /sessions/{id}/chunks/{sensorId}/{seq}': {
            id: 'getChunk',
            summary: 'Read a chunk',
            replies: { 200: ['The bytes as they were uploaded', GZIP] },
            errors: ['not_found'],
        },
        'GET /sessions/{id}/notes': {
            id: 'listNotes',
            summary: "List a session's notes",
            replies: { 200: ['Oldest first', itemsOf(coachNoteSchema)] },
            errors: ['not_found'],
        },
        'POST /sessions/{id}/notes': {
            id: 'addNote',
            summary: 'Add a note',
            body: contract.noteSchema,
            replies: { 200: ['It was already stored', coachNoteSchema], 201: ['The new note', coachNoteSchema] },
            errors: ['over_limit', 'disk_full', 'not_found', 'id_taken', 'deleted'],
        },
    },
    Sync: {
        'POST /sync/pull': {
            id: 'pull',
            summary: "Read the account's profile, links and roster, or wait until anything that it can see changes",
            body: contract.pullSchema,
            replies: { 200: ['Something has changed, the wait is over, or the server is stopping', contract.pullReplySchema] },
        },
        'POST /sync/sessions': {
            id: 'listSessionsOfMany',
            summary: "List several players' sessions, as GET /sessions does one's",
            body: contract.listingsSchema,
            replies: {
                200: ['A page or an error for each player, in order, until the limit is reached', contract.listingsReplySchema],
            },
        },
        'POST /sync/push': {
            id: 'push',
            summary: 'Make edits, notes, deletes and profile edits, each once',
            body: contract.pushSchema,
            replies: { 200: ['A result for each change, in order', contract.pushReplySchema] },
        },
    },
    Insights: {
        'POST /sessions/{id}/insights': {
            id: 'requestInsights',
            summary: "Ask the model about a session, replacing that session's cards",
            replies: { 200: ['At most three cards', contract.sessionInsightsSchema] },
            errors: ['not_found', 'deleted'],
        },
        'GET /insights': {
            id: 'listInsights',
            summary: "List the model's cards about a player",
            query: contract.insightListSchema,
            replies: { 200: ['The 90 newest', insights] },
            errors: ['link_inactive'],
        },
    },
};
