export * from './closeBy';
export { topOf } from './figures';
export * from './origins';
export * from './otherFerratas';
export * from './routeGpx';
export * from './sketch';
export * from './stages';
export * from './stretches';
export * from './waypoints';
