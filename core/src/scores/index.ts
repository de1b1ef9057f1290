export * from './badges';
export * from './grades';
export * from './months';
export * from './points';
export * from './stats';
