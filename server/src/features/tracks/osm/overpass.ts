import type { TrackPoint } from '@cengia/core/tracks';
import { z } from 'zod';

import { catalogueId, latitude, longitude, type Shape, unbrokenLines } from './shapes';

const geometry = z.array(
  z
    .object({ lat: latitude, lon: longitude })
    .transform(({ lat, lon }): TrackPoint => ({ lat, lng: lon, heightM: null }))
    .nullable(),
);

const elementType = z.enum(['node', 'way', 'relation', 'area', 'count']);

const member = z.object({ type: elementType, ref: z.int(), geometry: geometry.default([]) });

const element = z.object({
  type: elementType,
  id: z.int(),
  lat: latitude.optional(),
  lon: longitude.optional(),
  nodes: z.array(z.int()).default([]),
  geometry: geometry.optional(),
  members: z.array(member).default([]),
});

type Element = z.infer<typeof element>;

function nodesById(elements: Element[]): Map<number, TrackPoint> {
  const nodes = new Map<number, TrackPoint>();

  for (const { id, lat, lon: lng } of elements) {
    if (lat !== undefined && lng !== undefined) nodes.set(id, { lat, lng, heightM: null });
  }

  return nodes;
}

function shapesOf(elements: Element[]): Shape[] {
  const nodes = nodesById(elements);

  return elements.flatMap((each) => {
    const members = each.members.map((part) => ({
      id: catalogueId(part.type, part.ref),
      lines: unbrokenLines(part.geometry),
      memberIds: [],
    }));

    const itself = {
      id: catalogueId(each.type, each.id),
      lines: unbrokenLines(each.geometry ?? each.nodes.map((id) => nodes.get(id))),
      memberIds: members.map((part) => part.id),
    };

    return [itself, ...members];
  });
}

/** Overpass JSON, with geometry in each way or member (`out geom`) or as nodes (`>; out skel`). */
export const overpassShapes = z
  .object({ elements: z.array(element) })
  .transform(({ elements }) => shapesOf(elements));

/** The query whose answer holds the lines of these catalogue ids. */
export function overpassQuery(ids: string[]): string {
  const unique = [...new Set(ids)];

  const numbersOf = (initial: string): string =>
    unique.flatMap((id) => (id.startsWith(initial) ? id.slice(1) : [])).join(',');

  return [
    '[out:json][timeout:300];',
    '(',
    `  way(id:${numbersOf('w')});`,
    `  relation(id:${numbersOf('r')});`,
    // The relations inside those relations.
    '  relation(r);',
    ');',
    'out geom;',
  ].join('\n');
}
