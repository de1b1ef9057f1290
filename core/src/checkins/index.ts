export * from './api';
export * from './dates';
export * from './details';
export * from './rules';
export * from './schema';
export * from './times';
