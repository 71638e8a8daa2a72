import type { InsightKind, Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { type Finding, MODEL } from './findings';

const WORDS = {
    batting: {
        one: 'shot',
        many: 'shots',
        measure: 'bat speed',
        slowing: 'Try opening your next net with ten drop-feed drives, with a full backlift and a relaxed grip.',
        fading: 'Try batting in sets of 12 balls, with a minute off between sets.',
        uneven: 'Try 12 throwdowns on one length, playing the same shot at the same effort.',
        wandering: 'If you were not mixing your shots on purpose, try two overs of straight drives only.',
    },
    bowling: {
        one: 'delivery',
        many: 'deliveries',
        measure: 'arm speed',
        slowing: 'Try a rest day before your next spell, and see whether the speed comes back.',
        fading: 'Try shorter spells, with a few minutes off between overs.',
        uneven: 'Try two overs of your stock ball only, from a measured run-up.',
        wandering: 'If you were not bowling variations, try an over of walk-throughs, finishing at the same spot each time.',
    },
} as const;

export interface Card {
    kind: InsightKind;
    text: string;
}

const strength = (text: string): Card => ({ kind: 'strength', text });
const improvement = (text: string, drill: string): Card => ({ kind: 'improvement', text: `${text} ${drill}` });

export function wordFinding(finding: Finding, units: Units): Card {
    const [latest] = finding.basis;
    const words = WORDS[latest.type];
    const speed = (kmh: number, clipped = false) => `${formatSpeed(kmh, units, clipped)} ${UNIT_LABEL[units]}`;
    const { measure } = words;
    const sessions = `${finding.basis.length} comparable ${latest.type} sessions`;

    switch (finding.topic) {
        case 'trend': {
            const change = `from about ${speed(finding.fromKmh)} to ${speed(finding.toKmh)} over ${sessions}, more than day-to-day variation is likely to explain.`;
            return finding.toKmh > finding.fromKmh
                ? strength(`Your average ${measure} has risen ${change}`)
                : improvement(`Your average ${measure} has fallen ${change}`, words.slowing);
        }
        case 'unusual': {
            const faster = finding.meanKmh > finding.usualKmh;
            const text = `Your ${measure} averaged ${speed(finding.meanKmh)} in this session, well ${faster ? 'above' : 'below'} your usual ${speed(finding.usualKmh)}. One session is not yet a trend.`;
            return faster ? strength(text) : improvement(text, words.slowing);
        }
        case 'fade':
            return improvement(
                `Your ${measure} faded in this session, from ${speed(finding.earlyKmh)} over the first ${finding.count} ${words.many} to ${speed(finding.lateKmh)} over the last ${finding.count}.`,
                words.fading
            );
        case 'best':
            return strength(
                `Your fastest ${words.one}, ${speed(finding.bestKmh)}, is your best in ${sessions}. The mark to beat was ${speed(finding.previousKmh)}.`
            );
        case 'speedSpread': {
            const figures = `in ${sessions}: it varied by about ${speed(finding.spread)} from ball to ball, against your usual ${speed(finding.usual)}.`;
            return finding.spread < finding.usual
                ? strength(`Your ${measure} was at its steadiest ${figures}`)
                : improvement(`Your ${measure} was at its most uneven ${figures}`, words.uneven);
        }
        case 'planeSpread': {
            const figures = `in ${sessions}: it varied by about ${formatAngle(finding.spread)}, against your usual ${formatAngle(finding.usual)}.`;
            return finding.spread < finding.usual
                ? strength(`Your swing plane was at its most repeatable ${figures}`)
                : improvement(`Your swing plane was at its least repeatable ${figures}`, words.wandering);
        }
        case 'reserve':
            return improvement(
                `Your fastest ${words.one} reached ${speed(finding.bestKmh)}, well above your average of ${speed(finding.meanKmh)}, so your ${measure} was not the same from ball to ball.`,
                words.uneven
            );
        case 'level': {
            const { speed: spread, bestKmh, clipped } = latest;
            const figures =
                spread.count === 1
                    ? `Your ${measure} was ${speed(bestKmh, clipped)} on this session's one ${words.one}.`
                    : `Your ${measure} averaged ${speed(spread.mean, clipped)} over ${spread.count} ${words.many}, with a best of ${speed(bestKmh, clipped)}.`;
            const caveat = {
                clipped:
                    "You went beyond the sensor's range, so these speeds are minimums and are not compared with other sessions.",
                tooFewSessions: `That is your marker. There is too little to judge a trend yet: it takes ${MODEL.trendSessions} ${latest.type} sessions of ${MODEL.trendEvents} or more ${words.many} with the sensor on the ${latest.mount}.`,
                unclear: `Across ${sessions} there is no clear trend up or down.`,
            }[finding.trend];
            return strength(`${figures} ${caveat}`);
        }
    }
}
