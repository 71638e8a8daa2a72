import type { Insight, InsightKind, Measure, SessionType, Units } from '@cricket/shared/contract';
import { formatMeasure, MEASURE_NAMES } from '@cricket/shared/training';
import type { Aggregate } from './aggregate';
import { endSessionsOf, type Finding, MODEL, trendSessionsIn } from './findings';

const WORDS = {
    batting: {
        one: 'shot',
        many: 'shots',
        speed: 'bat speed',
        fading: 'Try batting in sets of 12 balls, with a minute off between sets.',
        uneven: 'Try 12 throwdowns on one length, playing the same shot at the same effort.',
        drills: {
            speedKmh: 'Try opening your next net with ten drop-feed drives, with a full backlift and a relaxed grip.',
            backliftDeg: 'Try ten shadow drives, lifting the bat to stump height as the bowler gathers.',
            downswingMs: 'Try an over of underarm feeds from close in, to quicken your hands.',
            arcDeg: 'Try ten drop-feed drives, hitting through the line from the top of the backlift.',
            planeDeg: 'If that was not on purpose, try two overs of straight drives only.',
            followThroughDeg: 'Try ten drives, holding the finish with your hands high.',
        },
    },
    bowling: {
        one: 'delivery',
        many: 'deliveries',
        speed: 'arm speed',
        fading: 'Try shorter spells, with a few minutes off between overs.',
        uneven: 'Try two overs of your stock ball only, from a measured run-up.',
        drills: {
            speedKmh: 'Try a rest day before your next spell, and see whether the speed comes back.',
            // A delivery has no backlift.
            backliftDeg: '',
            downswingMs: 'Try an over from three steps, pulling the front arm down sharply.',
            arcDeg: 'Try an over of walk-throughs, reaching high with the bowling arm.',
            planeDeg: 'If that was not on purpose, try an over of walk-throughs, finishing at the same spot each time.',
            followThroughDeg: 'Try an over of walk-throughs, letting the arm finish past the opposite hip.',
        },
    },
} as const;

/** How a fall and a rise read, and which is welcome. Neither way is better for a plane. */
const CHANGES: Record<Measure, { verbs: [fell: string, rose: string]; welcome: -1 | 0 | 1 }> = {
    speedKmh: { verbs: ['fallen', 'risen'], welcome: 1 },
    backliftDeg: { verbs: ['shortened', 'grown'], welcome: 1 },
    downswingMs: { verbs: ['quickened', 'slowed'], welcome: -1 },
    arcDeg: { verbs: ['shortened', 'grown'], welcome: 1 },
    planeDeg: { verbs: ['flattened', 'steepened'], welcome: 0 },
    followThroughDeg: { verbs: ['shortened', 'grown'], welcome: 1 },
};

/** What the wording knows, and the model does not. */
export interface Setting {
    type: SessionType;
    units: Units;
    /** Such as "9 Jan 2027". */
    dayOf(session: Aggregate): string;
}

export interface Card {
    kind: InsightKind;
    text: string;
}

const nameOf = (measure: Measure, type: SessionType) =>
    measure === 'speedKmh' ? WORDS[type].speed : MEASURE_NAMES[measure].toLowerCase();

/** The finding in words, whether it is welcome, and what to try if not. */
function describe(finding: Finding, { type, units, dayOf }: Setting): [text: string, welcome: boolean, drill: string] {
    const { topic, measure, basis } = finding;
    const words = WORDS[type];
    const name = nameOf(measure, type);
    const [before, now] = [finding.before, finding.now].map((value) => formatMeasure(value, measure, units));
    const rose = finding.now > finding.before;
    const [day, firstDay] = [dayOf(basis[0]), dayOf(basis[basis.length - 1])];
    const earlier = basis.length === 2 ? `the ${type} session before` : `the ${basis.length - 1} ${type} sessions before`;

    switch (topic) {
        case 'trend': {
            const { verbs, welcome } = CHANGES[measure];
            const ends = endSessionsOf(basis.length);
            const period = day === firstDay ? `on ${day}` : `from ${firstDay} to ${day}`;
            const text = `Your ${name} has ${verbs[+rose]} over ${basis.length} ${type} sessions ${period}: the first ${ends} averaged ${before} and the last ${ends} averaged ${now}.`;
            return [text, welcome === (rose ? 1 : -1), words.drills[measure]];
        }
        case 'unusual': {
            const text = `On ${day} your ${name} averaged ${now}, well ${rose ? 'above' : 'below'} the ${before} of ${earlier}. One session is not yet a trend.`;
            return [text, rose, words.drills.speedKmh];
        }
        case 'fade': {
            const count = basis[0].firstThird?.count;
            const text = `On ${day} your ${name} faded, from ${before} over the first ${count} ${words.many} to ${now} over the last ${count}.`;
            return [text, false, words.fading];
        }
        case 'spread': {
            const text = `On ${day} your ${name} was ${rose ? 'more uneven' : 'steadier'} than in ${earlier}: it varied by about ${now} from ball to ball, against a usual ${before}.`;
            return [text, !rose, measure === 'speedKmh' ? words.uneven : words.drills[measure]];
        }
        case 'best':
            return [`On ${day} your fastest ${words.one}, ${now}, beat the ${before} that was your best in ${earlier}.`, true, ''];
        case 'reserve':
            return [
                `On ${day} your fastest ${words.one} reached ${now}, well above your average of ${before}.`,
                false,
                words.uneven,
            ];
    }
}

function caveatsOf({ topic, measure, basis }: Finding, type: SessionType): string[] {
    const [{ mount }] = basis;
    const isEstimated = measure === 'speedKmh' && basis.some(({ clippedShare }) => clippedShare > 0);
    return [
        ...(topic !== 'best' && basis.some(({ mixed }) => mixed)
            ? [`Only ${WORDS[type].many} measured at the ${mount} are included.`]
            : []),
        ...(isEstimated ? ["Speeds past the sensor's range are estimates."] : []),
        ...(measure !== 'speedKmh' && type === 'batting' && mount !== 'bat' ? ['This describes the hands, not the bat.'] : []),
    ];
}

export function wordFinding(finding: Finding, setting: Setting): Card {
    const [text, welcome, drill] = describe(finding, setting);
    const sentences = [text, ...caveatsOf(finding, setting.type), ...(welcome ? [] : [drill])];
    return { kind: welcome ? 'strength' : 'improvement', text: sentences.join(' ') };
}

export function evidenceOf({ topic, measure, values }: Finding, type: SessionType): NonNullable<Insight['evidence']> {
    const name = nameOf(measure, type);
    const titles: Record<Finding['topic'], string> = {
        trend: `Average ${name}, session by session`,
        unusual: `Average ${name}, session by session`,
        spread: `Spread of ${name}, session by session`,
        best: `Best ${name}, session by session`,
        fade: `Average ${name}, first and last third`,
        reserve: `Average and best ${name}`,
    };
    return { title: titles[topic], measure, values: values.map((value) => Number(value.toFixed(3))) };
}

/** Why a session has no cards. `recent` is empty when it has nothing counted. */
export function whyNoCards(recent: Aggregate[], type: SessionType): string {
    const { one, many } = WORDS[type];
    if (recent.length === 0) return `Insights need at least one ${one}.`;
    if (!recent[0].measures.speedKmh)
        return `Some ${many} went beyond the sensor's range and have no estimate, so their speed is not compared.`;
    const sessions = trendSessionsIn(recent);
    return sessions < MODEL.trendSessions
        ? `There is too little to judge a trend yet. It takes ${MODEL.trendSessions} ${type} sessions of ${MODEL.trendEvents} or more ${many} with the sensor on the ${recent[0].mount}.`
        : `Nothing stands out: across ${sessions} comparable ${type} sessions there is no clear change.`;
}
