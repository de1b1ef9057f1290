export * from './clock';
export * from './localTime';
export * from './sun';
export * from './wall';
