export * from './endpoint';
export * from './known';
export * from './parseKnown';
export * from './replies';
