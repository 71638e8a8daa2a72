import type { Insight } from '../contract';
import { oversText } from './units';
import { assessWorkload, isLongSpell, type Spell, type Workload, type WorkloadInput, WORKLOAD_RULE } from './workload';

const { acuteDays, chronicDays, ratioLimit, sessionLimit } = WORKLOAD_RULE;

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const ADVICE = 'This is not a diagnosis. Consider a lighter few days, and a word with your coach or a physio.';

const shortDate = (date: string) => `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;

/** Rounded to a tenth, unless that would read as the limit itself. */
function timesText(ratio: number): string {
    const tenths = ratio.toFixed(1);
    return Number(tenths) > ratioLimit ? tenths : `just over ${ratioLimit}`;
}

function ratioText({ acute, chronic, recordedDays }: Workload, usualWeeklyDeliveries: number | null): string {
    const load = `${acute} deliveries in the last ${acuteDays} days is ${timesText(acute / chronic)} times your ${chronicDays}-day average of ${Math.round(chronic)} a week.`;
    if (usualWeeklyDeliveries || recordedDays === chronicDays) return `${load} ${ADVICE}`;
    const days = recordedDays === 1 ? '1 day' : `${recordedDays} days`;
    const request = usualWeeklyDeliveries === null ? ", so add your usual week's overs to your profile" : '';
    return `${load} That average rests on only ${days} of records${request}. ${ADVICE}`;
}

const spellText = ({ deliveries, date }: Spell) =>
    `${deliveries} deliveries (${oversText(deliveries)}) in one session on ${shortDate(date)} is over the guide of ${sessionLimit}. ${ADVICE}`;

/** The injury rule's cards: the week's ratio, then each long session, newest first. */
export function riskInsights(playerId: string, input: WorkloadInput): Insight[] {
    const workload = assessWorkload(input);
    const card = (key: string, text: string, spells: Spell[]): Insight => ({
        id: `${key}-${spells[0].sessionId}`,
        playerId,
        kind: 'injury_risk',
        text,
        sessionIds: spells.map((spell) => spell.sessionId),
        createdAt: spells[0].startedAt,
        source: 'rule',
    });

    const longSpells = workload.spells.filter(isLongSpell).map((spell) => card('long-spell', spellText(spell), [spell]));
    if (!workload.ratioTooHigh) return longSpells;
    const week = workload.spells.filter((spell) => spell.daysAgo < acuteDays);
    return [card('load-ratio', ratioText(workload, input.usualWeeklyDeliveries), week), ...longSpells];
}
