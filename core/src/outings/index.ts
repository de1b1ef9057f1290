export * from './api';
export * from './kit';
export * from './people';
export * from './schema';
