export * from './api';
export * from './recent';
export * from './schema';
