import { type BowlingLimits, type Session, SESSION_TYPES, type Units } from '@cricket/shared/contract';
import {
    ageGroupName,
    assessWorkload,
    BALLS_PER_OVER,
    type Bowler,
    DAY_MS,
    dayNumber,
    formatSpeed,
    limitsWereChanged,
    shortDate,
    shortOvers,
    UNIT_LABEL,
    type Workload,
    WORKLOAD_RULE,
} from '@cricket/shared/training';
import escapeHtml from 'escape-html';
import moment from 'moment';
import { PRINT_COLOURS } from '../../styles/print';
import { TYPE_WORDS } from '../history/sessionText';
import { FLAG_NAMES } from '../workload/loadText';

const WEEKS = 4;
const { acuteDays, chronicDays } = WORKLOAD_RULE;
/** The first week is judged against the four before it. */
export const REPORT_HISTORY_DAYS = WEEKS * acuteDays + chronicDays;
export const COMMENT_LENGTH = 600;

export interface ReportInput {
    player: Bowler & { displayName: string };
    /** Those of `REPORT_HISTORY_DAYS`, and the last spell before them. */
    sessions: Session[];
    /** The player's own, as a day number. */
    today: number;
    units: Units;
    author: string;
    comment: string;
}

interface Week {
    name: string;
    workload: Workload;
    sessions: Session[];
}

const dayOf = ({ startedAt, utcOffsetMin }: Session) => dayNumber(Date.parse(startedAt), utcOffsetMin);
const cells = (tag: 'td' | 'th', values: (string | number)[]) =>
    values.map((value) => `<${tag}>${escapeHtml(`${value}`)}</${tag}>`).join('');

function weeksOf({ player, sessions, today }: ReportInput): Week[] {
    return Array.from({ length: WEEKS }, (_, index) => {
        const lastDay = today - acuteDays * (WEEKS - 1 - index);
        const soFar = sessions.filter((session) => lastDay === today || dayOf(session) <= lastDay);
        const workload = assessWorkload({ ...player, sessions: soFar, now: lastDay * DAY_MS, utcOffsetMin: 0 });
        return {
            name: `${shortDate(workload.days[0].date)} to ${shortDate(workload.today)}`,
            workload,
            sessions: soFar.filter((session) => dayOf(session) > lastDay - acuteDays),
        };
    });
}

function limitsText({ oversASpell, oversADay, daysInSeven, daysInARow }: BowlingLimits): string {
    const limits = [
        oversASpell !== null && `${oversASpell} overs a spell`,
        oversADay !== null && `${oversADay} overs a day`,
        daysInSeven !== null && `${daysInSeven} days in 7`,
        daysInARow !== null && `${daysInARow} days in a row`,
    ].filter(Boolean);
    return limits.length ? `Limits: ${limits.join(', ')}.` : 'No age limits are set.';
}

function oversTable(weeks: Week[], { player }: ReportInput): string {
    const { days, limits, today } = weeks[WEEKS - 1].workload;
    const rows = weeks.map(({ name, workload }) => {
        const dayLimit = (workload.limits.oversADay ?? Infinity) * BALLS_PER_OVER;
        const overs = workload.days.map(({ deliveries }) =>
            deliveries > dayLimit
                ? `<td class="over">${shortOvers(deliveries)} !</td>`
                : cells('td', [deliveries ? shortOvers(deliveries) : '·'])
        );
        const flags = [...new Set(workload.breaches.map(({ flag }) => FLAG_NAMES[flag]))].join(', ');
        return `<tr>${cells('th', [name])}${overs.join('')}${cells('td', [shortOvers(workload.acute), flags || 'none'])}</tr>`;
    });
    const changed = limitsWereChanged(player, today) ? ' They were changed from those of the age group.' : '';
    return `<h2>Overs bowled</h2><p>${limitsText(limits)}${changed}</p>
        <table><tr>${cells('th', ['Week', ...days.map(({ date }) => moment(date).format('ddd')), 'Total', 'Flags'])}</tr>${rows.join('')}</table>
        <p class="small">"!" marks a day over its limit. Only what was recorded or typed in is counted. This reports load, and is not a diagnosis. Your league's own rules come first.</p>`;
}

function speedTable(weeks: Week[], type: Session['type'], units: Units): string {
    const measured = weeks.map(({ sessions }) => sessions.filter((session) => session.type === type && session.eventCount > 0));
    if (measured.every((sessions) => sessions.length === 0)) return '';
    const rows = measured.map((sessions, index) => {
        const count = sessions.reduce((sum, { eventCount }) => sum + eventCount, 0);
        const total = sessions.reduce((sum, session) => sum + session.eventCount * (session.avgPeakSpeedKmh ?? 0), 0);
        const best = Math.max(...sessions.map((session) => session.bestPeakSpeedKmh ?? 0));
        const clipped = sessions.some(({ clippedCount }) => clippedCount > 0);
        const speeds = [total / count, best].map((kmh) => formatSpeed(count ? kmh : null, units, clipped));
        return `<tr>${cells('th', [weeks[index].name])}${cells('td', [sessions.length, count, ...speeds])}</tr>`;
    });
    const { speed, heading } = TYPE_WORDS[type];
    return `<h2>${speed}, in ${UNIT_LABEL[units]}</h2>
        <table><tr>${cells('th', ['Week', 'Sessions', `${heading} measured`, 'Average', 'Best'])}</tr>${rows.join('')}</table>`;
}

const STYLES = `
    @page { size: A4; margin: 15mm }
    body { font: 10pt/1.35 sans-serif; margin: 0; color: ${PRINT_COLOURS.text}; overflow-wrap: anywhere }
    h1 { font-size: 20pt; margin: 0 } h2 { font-size: 12pt; margin: 14pt 0 4pt } h1, h2 { color: ${PRINT_COLOURS.heading} }
    p { margin: 4pt 0 } .small { font-size: 8.5pt }
    table { width: 100%; border-collapse: collapse }
    th, td { padding: 3pt 4pt; text-align: center; border-bottom: 0.5pt solid ${PRINT_COLOURS.rule}; overflow-wrap: normal }
    th:first-child { text-align: left; white-space: nowrap }
    .over { font-weight: bold; white-space: nowrap; color: ${PRINT_COLOURS.over} }`;

/** One page on a player's last four weeks, to hand to a parent. */
export function reportHtml(input: ReportInput): string {
    const { player, units, author } = input;
    const weeks = weeksOf(input);
    const { ageGroup, today } = weeks[WEEKS - 1].workload;
    const name = escapeHtml(player.displayName);
    const period = `${shortDate(weeks[0].workload.days[0].date)} to ${shortDate(today)} ${today.slice(0, 4)}`;
    const speeds = SESSION_TYPES.map((type) => speedTable(weeks, type, units)).join('');
    // Line breaks would let a short comment run on to a second page.
    const comment = escapeHtml(input.comment.replace(/\s+/g, ' ').trim());
    return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${name}</title><style>${STYLES}</style></head><body>
        <h1 dir="auto">${name}</h1><p>Training report, ${period}${ageGroup ? ` · ${ageGroupName(ageGroup)}` : ''}</p>
        ${oversTable(weeks, input)}
        ${speeds ? `${speeds}<p class="small">Speeds are of the bat or arm, never the ball. "≥" marks a week with a swing past the sensor's range.</p>` : '<p>No speeds were measured in these weeks.</p>'}
        ${comment && `<h2>Comment from ${escapeHtml(author)}</h2><p dir="auto">${comment}</p>`}
        </body></html>`;
}
