export * from './clock';
export * from './localTime';
export * from './plan';
export * from './sun';
export * from './wall';
