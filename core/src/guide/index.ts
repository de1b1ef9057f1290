export * from './closeBy';
export * from './figures';
export * from './origins';
export * from './routeGpx';
export * from './sketch';
export * from './stages';
export * from './stretches';
export * from './waypoints';
