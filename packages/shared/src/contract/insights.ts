import { object } from 'yup';
import { id } from './fields';
import type { InsightKind } from './values';

export const insightListSchema = object({ playerId: id().optional() });

export interface Insight {
    id: string;
    playerId: string;
    kind: InsightKind;
    /** In the reader's units. */
    text: string;
    /** The sessions it rests on, newest first. A model card's first is the session that was asked about. */
    sessionIds: string[];
    createdAt: string;
    source: 'model' | 'rule';
}
