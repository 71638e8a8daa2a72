export const START_THRESHOLD_DPS = 600;
export const END_THRESHOLD_DPS = 200;
export const MIN_EVENT_MS = 80;
export const EVENT_GAP_MS = 1000;
