import type { Segment, TrackPoint } from '@cengia/core/tracks';
import { z } from 'zod';

import { catalogueId, latitude, longitude, type Shape, unbrokenLines } from './shapes';

const line = z.array(
  z
    .tuple([longitude, latitude], z.number())
    .transform(([lng, lat]): TrackPoint => ({ lat, lng, heightM: null })),
);

const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: line }),
  // A way that ends where it starts can be exported as a polygon.
  z.object({ type: z.enum(['MultiLineString', 'Polygon']), coordinates: z.array(line) }),
  z.object({ type: z.enum(['Point', 'MultiPoint', 'MultiPolygon', 'GeometryCollection']) }),
]);

const feature = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometry.nullable(),
});

type Feature = z.infer<typeof feature>;

function linesOf({ geometry: shape }: Feature): Segment[] {
  if (!shape || !('coordinates' in shape)) return [];

  return shape.type === 'LineString' ? [shape.coordinates] : shape.coordinates;
}

function shapesOf(each: Feature): Shape[] {
  const name = each.properties?.['@id'] ?? each.id ?? each.properties?.id;
  const [, type, id] = /^(way|relation)\/(\d+)$/.exec(String(name)) ?? [];
  if (!type || !id) return [];

  return [
    { id: catalogueId(type, id), lines: linesOf(each).flatMap(unbrokenLines), memberIds: [] },
  ];
}

/** overpass-turbo's GeoJSON, whose features are named `way/123` and `relation/456`. */
export const geoJsonShapes = z
  .object({ features: z.array(feature) })
  .transform(({ features }) => features.flatMap(shapesOf));
