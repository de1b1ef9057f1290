export * from './bundled';
export type { RouteRows } from './merge';
export * from './schema';
