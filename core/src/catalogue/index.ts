// By name, so that Metro runs each only when it is asked for.
export { bundledFacts, bundledRoutes } from './bundled';
export type { Weights } from './estimate';
export { bundledIds } from './listedRows';
export * from './merge';
export * from './schema';
