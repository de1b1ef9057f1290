export * from '../routes/distance';
export * from './filters';
export { wordsOf } from './fold';
export * from './order';
export * from './regions';
export * from './routeIndex';
