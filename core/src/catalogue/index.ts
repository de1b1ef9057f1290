export * from './bundled';
export type { Weights } from './estimate';
export * from './merge';
export * from './schema';
