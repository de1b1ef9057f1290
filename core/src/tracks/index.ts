export * from './api';
export * from './fault';
export * from './gpxReader';
export * from './measure';
export * from './readGpx';
export * from './track';
export * from './writeGpx';
