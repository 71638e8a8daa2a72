import { plainNumber, TARGET_KMH, type Units } from '../contract';

const KMH_PER_MPH = 1.609344;

export const BALLS_PER_OVER = 6;

export const UNIT_LABEL: Record<Units, string> = { kmh: 'km/h', mph: 'mph' };

export const speedIn = (units: Units, kmh: number): number => (units === 'mph' ? kmh / KMH_PER_MPH : kmh);

/** "56.5", "≥94.2" when the gyro clipped, or "–" when there is no speed. */
export function formatSpeed(kmh: number | null, units: Units, clipped = false): string {
    return kmh === null ? '–' : `${clipped ? '≥' : ''}${speedIn(units, kmh).toFixed(1)}`;
}

/** How many speeds read as the target or more, to the one decimal that is shown. */
export function countReaching(speedsKmh: readonly number[], targetKmh: number, units: Units): number {
    const tenths = (kmh: number) => Math.round(10 * speedIn(units, kmh));
    const target = tenths(targetKmh);
    return speedsKmh.filter((kmh) => tenths(kmh) >= target).length;
}

/** A target speed as typed, in km/h. An empty field is no target. */
export function readTargetSpeed(typed: string, units: Units): { kmh?: number | null; problem?: string } {
    const figure = plainNumber(typed).replace(/\s*(km\/?h|kph|mph)$/i, (unit) =>
        /mph/i.test(unit) === (units === 'mph') ? '' : unit
    );
    if (!figure) return { kmh: null };
    const [least, most] = [Math.ceil(speedIn(units, TARGET_KMH.least)), Math.floor(speedIn(units, TARGET_KMH.most))];
    const speed = /^\d+\.?\d*$/.test(figure) ? Number(figure) : NaN;
    if (speed >= least && speed <= most) return { kmh: speed / speedIn(units, 1) };
    return { problem: `Enter a speed from ${least} to ${most} ${UNIT_LABEL[units]}` };
}

export const formatAngle = (degrees: number | null): string => (degrees === null ? '–' : `${Math.round(degrees)}°`);

/** As a scorer writes it: 14 deliveries are "2.2". */
export const formatOvers = (deliveries: number): string =>
    `${Math.floor(deliveries / BALLS_PER_OVER)}.${deliveries % BALLS_PER_OVER}`;

/** Whole overs lose their ".0". */
export const shortOvers = (deliveries: number): string => formatOvers(deliveries).replace(/\.0$/, '');

export const oversText = (deliveries: number): string =>
    `${shortOvers(deliveries)} ${deliveries === BALLS_PER_OVER ? 'over' : 'overs'}`;

export type OversReading = { balls: number; problem?: undefined } | { balls?: undefined; problem: string };

/** Overs as people type them, from any keyboard: "2.2", "2,2", "২.২" and "2.2 overs" are all 14 balls. */
export function readOvers(typed: string, maxBalls: number): OversReading {
    const [, overs, part = ''] = /^(?=\.?\d)(\d*)(?:\.(\d*))?\s*(?:overs?|ovs?|o)?$/i.exec(plainNumber(typed)) ?? [];
    if (overs === undefined) return { problem: 'Enter overs as a number, such as 12 or 12.3' };
    if (!/^(0*|[1-5])$/.test(part)) return { problem: 'An over has 6 balls, so the figure after the point is 0 to 5' };
    const balls = Number(overs) * BALLS_PER_OVER + Number(part);
    return balls > maxBalls ? { problem: `Enter up to ${oversText(maxBalls)}` } : { balls };
}
