export * from './api';
export * from './dates';
export * from './rules';
export * from './schema';
export * from './times';
