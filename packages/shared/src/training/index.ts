export * from './totals';
export * from './units';
