export * from './account';
export * from './corrections';
export * from './errors';
export { itemsOf, textUpTo } from './fields';
export * from './insights';
export * from './links';
export * from './sessionReplies';
export * from './sessions';
export * from './values';
