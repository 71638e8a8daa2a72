import { shortDate } from './calendar';
import type { Insight } from '../contract';
import { WORKLOAD_RULE } from './dayRules';
import { oversText } from './units';
import type { Breach, Workload } from './workload';

const { acuteDays, chronicDays, ratioLimit } = WORKLOAD_RULE;

/** Who is reading: the player that it is about, or their coach. */
export type Reader = 'player' | 'coach';

const ADVICE: Record<Reader, string> = {
    player: 'This is not a diagnosis. Consider a lighter few days, and a word with your coach or a physio.',
    coach: 'This is not a diagnosis. Consider a lighter few days for them, and a word with a physio.',
};

const THIRD_PERSON: Record<string, string> = { You: 'They', you: 'they', Your: 'Their', your: 'their' };

/** Cards are written to the player, with "you" only ever as a subject. A coach reads the same card about them. */
export const wordedFor = (reader: Reader, text: string): string =>
    reader === 'player' ? text : text.replace(/\b[Yy]our?\b/g, (word) => THIRD_PERSON[word]);

/** To a tenth, or to a hundredth where a ratio over the limit would read as the limit itself. */
export function formatRatio(ratio: number): string {
    const tenths = ratio.toFixed(1);
    return ratio > ratioLimit && Number(tenths) === ratioLimit ? Math.max(ratio, ratioLimit + 0.01).toFixed(2) : tenths;
}

export const daysText = (days: number): string => `${days} ${days === 1 ? 'day' : 'days'}`;

function basisText({ recordedDays, usualWeeklyDeliveries: usual }: Workload): string {
    if (recordedDays === chronicDays) return `That average rests on ${chronicDays} days of records.`;
    const records = `${daysText(recordedDays)} of records`;
    return usual === null
        ? `That average rests on only ${records}, and counts earlier days as none, since your profile gives no usual overs.`
        : `That average rests on ${records}, and before them on your usual ${oversText(usual)} a week.`;
}

function breachText({ flag, date, amount, limit }: Breach, workload: Workload): string {
    const day = shortDate(date);
    switch (flag) {
        case 'ratio':
            return `${workload.acute} deliveries in the last ${acuteDays} days is ${formatRatio(amount)} times your ${chronicDays}-day average of ${Math.round(workload.chronic)} a week. ${basisText(workload)}`;
        case 'longSession':
            return `${amount} deliveries (${oversText(amount)}) in one session on ${day} was over the guide of ${limit}.`;
        case 'oversASpell':
            return `A spell of ${oversText(amount)} on ${day} was over your limit of ${oversText(limit)} a spell.`;
        case 'oversADay':
            return `${oversText(amount)} on ${day} was over your limit of ${oversText(limit)} a day.`;
        case 'daysInSeven':
            return `Bowling on ${amount} of the 7 days to ${day} was over your limit of ${daysText(limit)} in 7.`;
        case 'daysInARow':
            return `Bowling on ${amount} days in a row, to ${day}, was over your limit of ${daysText(limit)} in a row.`;
    }
}

/** The rule's cards: this week's, worst first and with advice, then older long sessions as history. */
export function riskInsights(playerId: string, workload: Workload, reader: Reader = 'player'): Insight[] {
    const card = (breach: Breach, ending: string): Insight => ({
        id: `${breach.flag}-${breach.spells[0].sessionId}`,
        playerId,
        kind: 'injury_risk',
        text: `${wordedFor(reader, breachText(breach, workload))} ${ending}`,
        sessionIds: breach.spells.map((spell) => spell.sessionId),
        createdAt: breach.spells[0].startedAt,
        source: 'rule',
    });
    return [
        ...workload.breaches.map((breach) => card(breach, ADVICE[reader])),
        ...workload.pastLongSessions.map((breach) => card(breach, 'It is a week or more old, and no longer raises the flag.')),
    ];
}
