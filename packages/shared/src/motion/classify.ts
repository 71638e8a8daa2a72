import type { Features } from './features';

export const isRunningArm = ({ leadInG, leadInDps, pullG, peakDps }: Features): boolean =>
    leadInG > 0.4 && leadInDps > 50 && pullG < 3.2 && peakDps < 1100;

export const isSoftShot = (f: Features): boolean => f.sweepDeg > 60 && f.pullG > 1.75 && f.leadInG < 0.4;
