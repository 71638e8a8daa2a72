import type { Insight } from '@cricket/shared/contract';
import moment from 'moment';

export const INSIGHT_OF_THE_DAY = 'Insight of the day';

/** A current risk comes first. Otherwise the cards of the newest request take turns, one a day. `modelCards` are newest first. */
export function insightOfTheDay(currentRisks: Insight[], modelCards: Insight[], today: string): Insight | undefined {
    const newest = modelCards.filter((card) => card.sessionIds[0] === modelCards[0].sessionIds[0]);
    return currentRisks[0] ?? newest[moment(today).dayOfYear() % newest.length];
}
