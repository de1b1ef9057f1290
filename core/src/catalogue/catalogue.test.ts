import { describe, expect, it } from 'vitest';

import { conflictsOf, type Route, routeSchema, timeOnRoute } from '../routes';
import { bundledRoutes } from './bundled';
import { listedRows } from './listedRows';
import { measuredRows } from './measuredRows';
import { reportedRows } from './reportedRows';
import { listedRowSchema, measuredRowSchema, reportedRowSchema } from './schema';

const ids = new Set(bundledRoutes.map(({ id }) => id));

function idsWhere(isSo: (route: Route) => unknown): string[] {
  return bundledRoutes.filter(isSo).map(({ id }) => id);
}

describe.each([
  ['listed', listedRows, listedRowSchema],
  ['reported', reportedRows, reportedRowSchema],
  ['measured', measuredRows, measuredRowSchema],
] as const)('the %s rows', (_, rows, schema) => {
  it('are well formed, and each belongs to a route of its own', () => {
    const ownIds = rows.map((row) => schema.strict().parse(row).id);

    expect(new Set(ownIds).size).toBe(rows.length);
    expect(ownIds.filter((id) => !ids.has(id))).toEqual([]);
  });
});

describe('every route', () => {
  it('is well formed, with no two facts at odds', () => {
    expect(routeSchema.strict().array().parse(bundledRoutes)).toEqual(bundledRoutes);
    expect(idsWhere((route) => conflictsOf(route, route).length)).toEqual([]);
  });

  it('has stages that add up to its day', () => {
    const wrong = idsWhere((route) => {
      const stages = [route.approachMin, timeOnRoute(route)?.minutes, route.descentMin];
      const total = stages.reduce((sum: number, minutes) => sum + (minutes ?? 0), 0);

      return stages.every(Boolean) ? total !== route.dayMin : total > (route.dayMin ?? Infinity);
    });

    expect(wrong).toEqual([]);
  });

  it('names the start and the pages of a reported day', () => {
    const hasReportedDay = (route: Route): boolean => route.reported.includes('dayMin');

    expect(idsWhere((route) => hasReportedDay(route) && !route.dayFrom?.name)).toEqual([]);
    expect(idsWhere((route) => route.reported.length && !route.reading.length)).toEqual([]);
  });

  it.each(['parkingLat', 'wayDown'] as const)('has a %s only from a report', (name) => {
    expect(idsWhere((route) => route[name] && !route.reported.includes(name))).toEqual([]);
  });

  it("takes only the catalogue's other routes on its day", () => {
    const wrong = idsWhere(({ id, dayTakes }) =>
      dayTakes.some((other) => other === id || !ids.has(other)),
    );

    expect(wrong).toEqual([]);
  });

  it('is silent on Rifugio Lorenzi, which has closed', () => {
    expect(idsWhere((route) => JSON.stringify(route).includes('Lorenzi'))).toEqual([]);
  });
});

it('keeps its coverage when the survey is run again', () => {
  const share = (isSo: (route: Route) => unknown): number => idsWhere(isSo).length / ids.size;

  expect(share((route) => route.dayMin && route.dayAscentM)).toBeGreaterThan(0.88);
  expect(share((route) => route.aspect)).toBeGreaterThan(0.8);
});
