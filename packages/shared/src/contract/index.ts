export * from './account';
export * from './corrections';
export * from './errors';
export { textUpTo } from './fields';
export * from './insights';
export * from './links';
export * from './sessions';
export * from './values';
