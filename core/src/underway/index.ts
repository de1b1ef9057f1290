export * from './climbs';
export * from './pointer';
export * from './progress';
export * from './runningDay';
