export * from './changes';
export * from './ends';
export * from './legs';
export * from './limits';
export * from './ownPace';
export * from './schema';
export * from './snow';
export * from './timetable';
