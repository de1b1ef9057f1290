export * from './api';
export * from './schema';
