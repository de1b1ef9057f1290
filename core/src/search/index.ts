export * from './distance';
export * from './filters';
export { plainText, wordsOf } from './fold';
export * from './order';
export * from './regions';
export * from './routeIndex';
