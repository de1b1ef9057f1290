import type { z } from 'zod';

import { geoJsonShapes } from './geoJson';
import { overpassShapes } from './overpass';
import type { Shape } from './shapes';

function parseJson(text: string): Record<string, unknown> {
  if (text === '') throw new Error('The file is empty');

  if (text.startsWith('<')) {
    throw new Error(
      'This is XML or a web page, not JSON. A GPX file needs --route ID, and an Overpass query needs [out:json]',
    );
  }

  try {
    return Object(JSON.parse(text)) as Record<string, unknown>;
  } catch (error) {
    throw new Error(`This is not valid JSON in UTF-8: ${(error as Error).message}`);
  }
}

function formatOf(data: object): z.ZodType<Shape[]> {
  if ('elements' in data) return overpassShapes;
  if ('features' in data) return geoJsonShapes;

  throw new Error('This is neither Overpass JSON, with "elements", nor GeoJSON, with "features"');
}

/** The ways and relations in an export of OpenStreetMap data. It throws the reason for having none. */
export function readOsmExport(text: string): Shape[] {
  const data = parseJson(text.trim());

  // Overpass answers a timeout with good JSON that lacks the rest of the data.
  if (String(data.remark).includes('error')) {
    throw new Error(`Overpass did not finish this answer: ${String(data.remark)}`);
  }

  const { data: shapes, error } = formatOf(data).safeParse(data);
  const [issue] = error?.issues ?? [];
  if (issue) throw new Error(`${issue.path.join('.')}: ${issue.message}`);

  if (!shapes?.some((shape) => shape.lines.length > 0)) {
    throw new Error(
      'The file holds no line with an OpenStreetMap id. An Overpass query must end in "out geom;"',
    );
  }

  return shapes;
}
