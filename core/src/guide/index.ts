export * from './closeBy';
export * from './figures';
export * from './origins';
export * from './sketch';
export * from './stages';
