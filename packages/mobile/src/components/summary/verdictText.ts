import type { SessionType, Units } from '@cricket/shared/contract';
import { formatSpeed, UNIT_LABEL, USUAL_DAYS, type Verdict } from '@cricket/shared/training';
import { TYPE_WORDS } from '../history/sessionText';

export function verdictText(verdict: Verdict, type: SessionType, units: Units): { headline: string; reason: string } {
    const { call, sessions, estimated } = verdict;
    const [speed, usual] = [verdict.speedKmh, verdict.usualKmh].map((kmh) => formatSpeed(kmh, units));
    // From the figures as they are shown, so that the sum can be checked.
    const change = Number(speed) - Number(usual);
    const against = change === 0 ? 'level with' : `${Math.abs(change).toFixed(1)} ${change > 0 ? 'above' : 'below'}`;
    const like = `${sessions} similar ${sessions === 1 ? 'session' : 'sessions'}`;
    const headlines: Record<Verdict['call'], string> = {
        faster: 'Fastest session in a month',
        slower: 'Slowest session in a month',
        usual: 'No clear change in pace',
        early: 'Too soon to call a change',
    };
    return {
        headline: headlines[call],
        reason: `${TYPE_WORDS[type].speed} averaged ${estimated ? 'an estimated ' : ''}${speed} ${UNIT_LABEL[units]}, ${against} the ${usual} of ${like} in the ${USUAL_DAYS} days before.`,
    };
}
