export * from './place';
export * from './table';
