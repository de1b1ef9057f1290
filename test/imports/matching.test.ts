import { bundledRoutes } from '@cengia/core/catalogue';
import { fileOf, readTable } from '@cengia/core/importing';
import { sum } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { propose, type ProposedRow } from '../../dev/import/propose';
import { logbooks } from './annotated';
import { degradedLogbook } from './degraded';
import { type Score, scoreOf } from './score';

async function scored(logbook: { text: string; expected: ProposedRow[] }): Promise<Score> {
  const { rows } = await propose([fileOf('logbook.txt', Buffer.from(logbook.text))]);

  return scoreOf(logbook.expected, rows);
}

describe('logbooks as people keep them', () => {
  it.each(logbooks)('gets no route and no date wrong in $name', async (logbook) => {
    expect(await scored(logbook)).toMatchObject({ wrong: [], wrongDates: [] });
  });

  it('matches nine in ten of their routes unaided', async () => {
    const scores = await Promise.all(logbooks.map(scored));

    expect(sum(scores, (each) => each.matched) / sum(scores, (each) => each.named)).toBeGreaterThan(
      0.9,
    );
  });

  it('knows the catalogue’s names when they are shortened and misspelt', async () => {
    const { matched, wrong, wrongDates } = await scored(degradedLogbook(bundledRoutes, 3000));

    // The rest are asked about: a slip in a short name needs a place to bear it out.
    expect(matched / 3000).toBeGreaterThan(0.95);
    expect(wrong).toEqual([]);
    expect(wrongDates).toEqual([]);
  });

  it('seldom takes a route that the catalogue lacks for its sister or namesake', async () => {
    const lacking = bundledRoutes.filter((_route, at) => at % 3 === 0);
    const routes = bundledRoutes.filter((route) => !lacking.includes(route));
    const rows = [['Ferrata', 'Zona'], ...lacking.map(({ name, region }) => [name, region])];

    const { climbs } = await readTable({ file: 'a.csv', rows }, { routes });

    expect(
      climbs.filter(({ verdict }) => verdict.is === 'route').length / rows.length,
    ).toBeLessThan(0.02);
  });
});
