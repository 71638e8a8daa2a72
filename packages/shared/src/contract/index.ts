// Values are exported by name, so that a browser builds a file's schemas only when one is first used.
export * from './access';
export type * from './account';
export {
    accountSchema,
    deletionRequestSchema,
    emailChangeSchema,
    passwordChangeSchema,
    profileSchema,
    refreshSchema,
    resetConfirmSchema,
    resetDeliverySchema,
    resetRequestSchema,
    signInSchema,
    signUpSchema,
    TARGET_KMH,
    tokensSchema,
    typedCode,
    userProfileSchema,
} from './account';
export type * from './bowling';
export { bowlingFields, bowlingLimitsSchema, HIGHEST_LIMITS, rosterLoadSchema } from './bowling';
export { applyCorrections, mergeEdits, missingCorrections, movedEnd, withStatuses } from './edits';
export type * from './errors';
export { ERROR_STATUS, errorBodySchema, refusalSchema } from './errors';
export { id as idField, itemsOf } from './fields';
export { healthSchema } from './health';
export type * from './insights';
export { insightListSchema, insightSchema, sessionInsightsSchema } from './insights';
export type * from './links';
export {
    coachLinkSchema,
    handoverSchema,
    linkChangeSchema,
    linkRequestSchema,
    namedLinkSchema,
    newPlayerSchema,
    rosterPlayerSchema,
} from './links';
export * from './receipt';
export type * from './sessionReplies';
export { coachNoteSchema, sessionPageSchema, sessionSchema, sessionWithEventsSchema } from './sessionReplies';
export type * from './sessions';
export {
    chunkAddressSchema,
    eventSchema,
    exportQuerySchema,
    IMPORT_HASH_LENGTH,
    noteSchema,
    optionalTime,
    sentAt,
    sessionEditSchema,
    sessionListSchema,
    techniqueSchema,
    uploadSchema,
} from './sessions';
export type * from './sync';
export {
    CHANGE_SCHEMAS,
    changeKindSchema,
    listingsReplySchema,
    listingsSchema,
    profileEditSchema,
    pullReplySchema,
    pullSchema,
    pushReplySchema,
    pushSchema,
} from './sync';
export * from './text';
export * from './values';
