import { array, boolean, type InferType, number, object, string } from 'yup';
import { about, choice, id, itemsOf, timestamp } from './fields';
import { sessionListSchema } from './sessions';
import { INSIGHT_KINDS, MEASURES } from './values';

export const insightListSchema = sessionListSchema.pick(['playerId']);

export const insightSchema = object({
    id: string().required(),
    playerId: id(),
    kind: choice(INSIGHT_KINDS),
    text: string().required().meta(about("In the reader's units")),
    textIn: object({ kmh: string().required(), mph: string().required() })
        .default(undefined)
        .optional()
        .meta(about('On model cards, the text in each unit, so that a stored card follows a change of units')),
    sessionIds: array(id())
        .required()
        .meta(about("The sessions it rests on, newest first. A model card's first is the session that was asked about")),
    createdAt: timestamp(),
    playedOn: string().optional().meta(about('On model cards, the day of the session asked about, as YYYY-MM-DD')),
    superseded: boolean().optional().meta(about('On model cards, whether the player has a later session of that type')),
    evidence: object({ title: string().required(), measure: choice(MEASURES), values: array(number().required()).required() })
        .optional()
        .default(undefined)
        .meta(about('On model cards, the values that it compares, oldest first')),
    source: choice(['model', 'rule'] as const),
});

export const sessionInsightsSchema = itemsOf(insightSchema).shape({
    message: string().optional().meta(about('Why there are no cards')),
});

export type SessionInsights = InferType<typeof sessionInsightsSchema>;
export type Insight = InferType<typeof insightSchema>;
