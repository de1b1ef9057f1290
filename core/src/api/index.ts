export * from './endpoint';
export * from './known';
export * from './replies';
