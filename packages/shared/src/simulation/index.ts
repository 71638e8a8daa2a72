export * from './simulatedMotion';
export type { Stroke, Swing } from './movements';
export * from './twins';
