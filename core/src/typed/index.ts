export * from './figures';
export * from './grade';
export * from './spot';
