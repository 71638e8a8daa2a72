export * from './pipeline';
export * from './speed';
export * from './thresholds';
export type { DetectedEvent } from './types';
