export * from './endpoint';
export * from './replies';
