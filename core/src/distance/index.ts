import haversine from 'haversine-distance';

export interface Spot {
  lat: number;
  lng: number;
}

/** A degree of latitude is a little longer. */
export const LEAST_METRES_A_DEGREE = 111_000;

/** As the crow flies. */
export function metresBetween(from: Spot, to: Spot): number {
  return haversine([from.lng, from.lat], [to.lng, to.lat]);
}

/** Latitude alone rules most spots out, far quicker than they are measured. */
export function isWithin(metres: number, a: Spot, b: Spot): boolean {
  return Math.abs(a.lat - b.lat) * LEAST_METRES_A_DEGREE <= metres && metresBetween(a, b) <= metres;
}

export function metresToNearest(from: Spot, spots: readonly Spot[]): number {
  return spots.reduce((least, spot) => Math.min(least, metresBetween(from, spot)), Infinity);
}
