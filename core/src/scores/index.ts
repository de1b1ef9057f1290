export * from './badges';
export * from './months';
export * from './points';
export * from './stats';
