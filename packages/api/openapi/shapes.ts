import { isDeepStrictEqual } from 'node:util';
import * as contract from '@cricket/shared/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnyObjectSchema } from 'yup';

export interface Shape {
    type?: string | string[];
    enum?: unknown[];
    default?: unknown;
    items?: Shape;
    properties?: Record<string, Shape>;
    required?: string[];
    $ref?: string;
}

/** A field with a default may be left out of a request, and is always in a reply. */
export type Direction = 'request' | 'reply';

const NAMED: Record<Direction, Record<string, AnyObjectSchema>> = {
    request: {
        SessionUpload: contract.uploadSchema,
        SessionEdit: contract.sessionEditSchema,
        ProfileInput: contract.profileSchema,
    },
    reply: {
        Tokens: contract.tokensSchema,
        UserProfile: contract.userProfileSchema,
        DeletionRequest: contract.deletionRequestSchema,
        CoachLink: contract.coachLinkSchema,
        NamedLink: contract.namedLinkSchema,
        RosterPlayer: contract.rosterPlayerSchema,
        MotionEvent: contract.eventSchema,
        Session: contract.sessionSchema,
        SessionWithEvents: contract.sessionWithEventsSchema,
        SessionPage: contract.sessionPageSchema,
        CoachNote: contract.coachNoteSchema,
        Insight: contract.insightSchema,
        Refusal: contract.refusalSchema,
        Error: contract.errorBodySchema,
    },
};

const withParts = (shape: Shape, change: (part: Shape) => Shape): Shape => ({
    ...shape,
    ...(shape.items && { items: change(shape.items) }),
    ...(shape.properties && {
        properties: Object.fromEntries(Object.entries(shape.properties).map(([name, part]) => [name, change(part)])),
    }),
});

/** Where yup's meaning differs from JSON Schema's: defaults, and null among a list of choices. */
function settle(converted: Shape, direction: Direction): Shape {
    const shape = withParts(converted, (part) => settle(part, direction));
    if (shape.enum && shape.type?.includes('null')) shape.enum = [...shape.enum, null];
    if (shape.properties || direction === 'reply') delete shape.default;
    if (shape.properties) {
        const isRequired = ([name, part]: [string, Shape]) =>
            'default' in part && !part.properties ? direction === 'reply' : converted.required?.includes(name);
        shape.required = Object.entries(converted.properties ?? {})
            .filter(isRequired)
            .map(([name]) => name);
    }
    return shape;
}

const convert = (schema: AnyObjectSchema, direction: Direction) => settle(convertSchema(schema) as Shape, direction);

const named = (['request', 'reply'] as const).flatMap((direction) =>
    Object.entries(NAMED[direction]).map(([name, schema]) => ({ name, shape: convert(schema, direction) }))
);

function byReference(shape: Shape): Shape {
    const known = named.find((candidate) => isDeepStrictEqual(candidate.shape, shape));
    return known ? { $ref: `#/components/schemas/${known.name}` } : withParts(shape, byReference);
}

export const shapeOf = (schema: AnyObjectSchema, direction: Direction): Shape => byReference(convert(schema, direction));

export const NAMED_SHAPES = Object.fromEntries(named.map(({ name, shape }) => [name, withParts(shape, byReference)]));
