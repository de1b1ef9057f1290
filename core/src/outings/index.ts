export * from './api';
export * from './homeTimes';
export * from './kit';
export * from './people';
export * from './schema';
