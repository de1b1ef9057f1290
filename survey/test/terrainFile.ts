import { writeArrayBuffer } from 'geotiff';

import { at } from './sketch';

export type Relief = (east: number, north: number) => number;

const REACH_M = 2000;

/** A GeoTIFF in degrees, of the land round a sketch. */
export function terrainFile(relief: Relief, cellM: number, fields: object = {}): Buffer {
  const side = (2 * REACH_M) / cellM + 1;
  const corner = at(-REACH_M - cellM / 2, REACH_M + cellM / 2);
  const next = at(-REACH_M + cellM / 2, REACH_M - cellM / 2);

  const heights = Float32Array.from({ length: side * side }, (_, cell) =>
    relief((cell % side) * cellM - REACH_M, REACH_M - Math.floor(cell / side) * cellM),
  );

  const file = writeArrayBuffer(heights, {
    width: side,
    height: side,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [next.lng - corner.lng, corner.lat - next.lat, 0],
    ModelTiepoint: [0, 0, 0, corner.lng, corner.lat, 0],
    ...fields,
  });

  return Buffer.from(file);
}
