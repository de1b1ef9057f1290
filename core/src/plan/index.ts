export * from './ends';
export * from './legs';
export * from './limits';
export * from './schema';
export * from './timetable';
