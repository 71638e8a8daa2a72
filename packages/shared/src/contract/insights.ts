import { array, type InferType, object, string } from 'yup';
import { about, choice, id, timestamp } from './fields';
import { sessionListSchema } from './sessions';
import { INSIGHT_KINDS } from './values';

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
    source: choice(['model', 'rule'] as const),
});

export type Insight = InferType<typeof insightSchema>;
