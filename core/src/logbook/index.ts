export * from './entries';
export * from './partners';
export * from './progress';
export * from './search';
export * from './spreadsheet';
export * from './years';
