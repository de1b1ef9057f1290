export * from './api';
export * from './closure';
export * from './duration';
export * from './schema';
