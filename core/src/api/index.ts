export * from './endpoint';
export * from './parseKnown';
export * from './replies';
