export * from './account';
export * from './errors';
export * from './insights';
export * from './links';
export * from './sessions';
export * from './values';
