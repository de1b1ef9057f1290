export * from './api';
export * from './schema';
export * from './editLog';
