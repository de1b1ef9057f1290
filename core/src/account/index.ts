export * from './api';
export * from './spreadsheet';
