export * from './api';
export * from './changes';
export * from './closure';
export * from './conflicts';
export * from './duration';
export * from './parking';
export * from './schema';
export * from './typed';
