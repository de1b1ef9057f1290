import type { Segment, TrackPoint } from '@cengia/core/tracks';
import { z } from 'zod';

/** What an export holds of one way or relation. */
export interface Shape {
  /** As the catalogue writes it: `w123` or `r456`. */
  id: string;
  lines: Segment[];
  /** A relation's members, in order. */
  memberIds: string[];
}

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export function catalogueId(type: string, id: number | string): string {
  return `${type.charAt(0)}${id}`;
}

/** A way's line, cut wherever the export lacks a node, as it does outside a bounding box. */
export function unbrokenLines(points: (TrackPoint | null | undefined)[]): Segment[] {
  const lines: Segment[] = [[]];

  for (const point of points) {
    if (point) lines.at(-1)?.push(point);
    else lines.push([]);
  }

  return lines.filter((line) => line.length > 1);
}

/** An object can come twice, say with tags and then with geometry. The fuller copy counts. */
export function shapesById(shapes: Shape[]): Map<string, Shape> {
  const fullness = (shape: Shape): number => shape.lines.flat().length + shape.memberIds.length;
  const byId = new Map<string, Shape>();

  for (const shape of shapes) {
    const known = byId.get(shape.id);
    if (fullness(shape) > (known ? fullness(known) : 0)) byId.set(shape.id, shape);
  }

  return byId;
}

interface Gathered {
  lines: Segment[];
  /** The ways and relations for which the export has no line. */
  missing: string[];
}

/** The lines of these objects, and of the members of those that are relations. */
export function gatherLines(ids: string[], shapes: Map<string, Shape>): Gathered {
  const gathered: Gathered = { lines: [], missing: [] };
  const visited = new Set<string>();

  function visit(id: string): void {
    if (id.startsWith('n') || visited.has(id)) return;
    visited.add(id);

    const shape = shapes.get(id);

    if (shape) gathered.lines.push(...shape.lines);
    else gathered.missing.push(id);

    shape?.memberIds.forEach(visit);
  }

  ids.forEach(visit);

  return gathered;
}
