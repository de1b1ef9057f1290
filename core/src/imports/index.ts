export * from './api';
export * from './copies';
export * from './rules';
export * from './schema';
