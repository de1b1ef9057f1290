export * from './bundled';
export * from './schema';
