export * from './clock';
export * from './plan';
export * from './sun';
export * from './wall';
