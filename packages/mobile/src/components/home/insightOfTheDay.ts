import type { Insight } from '@cricket/shared/contract';
import moment from 'moment';

export const INSIGHT_OF_THE_DAY = 'Insight of the day';

/** A current risk comes first. Otherwise the cards of the latest batting and bowling sessions take turns, one a day. */
export function insightOfTheDay(currentRisks: Insight[], modelCards: Insight[], today: string): Insight | undefined {
    const current = modelCards.filter((card) => !card.superseded);
    return currentRisks[0] ?? current[moment(today).dayOfYear() % current.length];
}
