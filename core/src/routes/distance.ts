import haversine from 'haversine-distance';

export interface Spot {
  lat: number;
  lng: number;
}

/** As the crow flies. */
export function metresBetween(from: Spot, to: Spot): number {
  return haversine([from.lng, from.lat], [to.lng, to.lat]);
}

export function metresToNearest(from: Spot, spots: readonly Spot[]): number {
  return spots.reduce((least, spot) => Math.min(least, metresBetween(from, spot)), Infinity);
}
