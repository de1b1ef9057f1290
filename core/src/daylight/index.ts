export * from './clock';
export * from './localTime';
export * from './sun';
export * from './sunShare';
export * from './wall';
