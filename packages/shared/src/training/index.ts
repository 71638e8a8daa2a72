export * from './ageLimits';
export * from './buildUp';
export * from './calendar';
export { type BallsLeft, WORKLOAD_RULE } from './dayRules';
export * from './measures';
export * from './riskInsights';
export * from './totals';
export * from './units';
export * from './workload';
