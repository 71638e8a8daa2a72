export * from './calendar';
export * from './riskInsights';
export * from './totals';
export * from './units';
export * from './workload';
