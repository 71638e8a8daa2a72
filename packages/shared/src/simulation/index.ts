export * from './simulatedMotion';
export type { Swing } from './movements';
export * from './twins';
