import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  listedRowSchema,
  measuredRowSchema,
  reportedRowSchema,
  type RouteRows,
} from '@cengia/core/catalogue';
import { group, index } from 'd3-array';
import { z } from 'zod';

export const SHIPPED_CATALOGUE = join(__dirname, '../../core/src/catalogue/data');

function readRows<Row>(folder: string, schema: z.ZodType<Row>): Row[] {
  const files = existsSync(folder) ? readdirSync(folder).sort() : [];

  return files
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => {
      const path = join(folder, file);

      try {
        return z.array(schema).parse(JSON.parse(readFileSync(path, 'utf8')));
      } catch (cause) {
        const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);

        throw new Error(`${path}: ${fault}`, { cause });
      }
    });
}

export function readCatalogue(folder: string): RouteRows[] {
  const listedRows = readRows(join(folder, 'listed'), listedRowSchema);
  if (listedRows.length === 0) throw new Error(`${folder}: No routes are listed here`);

  const reported = index(readRows(join(folder, 'reported'), reportedRowSchema), ({ id }) => id);
  const measured = index(readRows(join(folder, 'measured'), measuredRowSchema), ({ id }) => id);

  return listedRows.map((listed) => ({
    listed,
    reported: reported.get(listed.id),
    measured: measured.get(listed.id),
  }));
}

/** A file a country and a line a route, so that a change can be reviewed. */
export function writeMeasured(folder: string, routes: RouteRows[]): void {
  for (const [country, itsRoutes] of group(routes, ({ listed }) => listed.country.toLowerCase())) {
    const rows = itsRoutes.flatMap(({ measured }) => measured ?? []);
    const lines = rows.map(({ id, ...facts }) => `\n${JSON.stringify({ id, ...facts })}`);

    writeFileSync(join(folder, 'measured', `${country}.json`), `[${lines.join(',')}\n]\n`);
  }
}
