export * from './bots';
export * from './dates';
export * from './errors';
