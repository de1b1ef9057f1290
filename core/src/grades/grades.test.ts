import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { GRADES } from '../routes';
import { GRADE_SCALES, gradeText, onScale } from '.';

/** The hardest K that each step can stand for. */
const WORTH: Record<string, Record<string, number>> = {
  austrian: { A: 1, 'A/B': 2, B: 2, 'B/C': 3, C: 3, 'C/D': 4, D: 4, 'D/E': 5, E: 6, F: 6 },
  italian: { F: 1, PD: 2, D: 4, MD: 5, ED: 6 },
};

describe('a grade on another scale', () => {
  it.each([
    ['AT', 'C/D', 4, 'C/D', '≈D'],
    ['AT', 'B/C–D/E', 5, 'D/E', '≈MD'],
    ['AT', 'OSM 3; OSM name C/D', 4, 'C/D', '≈D'],
    ['AT', 'OSM C', 4, '≈C/D–D', '≈D'],
    ['AT', 'F', 6, 'F', '≈ED'],
    ['IT', 'A/B, variant C', 3, 'C', '≈PD–D'],
    ['IT', 'OSM 2; SAT EEA-D', 3, '≈B/C–C', 'D'],
    ['IT', 'OSM 3; SAT EEA-D', 4, '≈C/D–D', 'D'],
    ['IT', 'SAT EEA-PD', 3, '≈B/C–C', '≈PD–D'],
    ['IT', 'SAT EEA-F', 6, '≈E–F', '≈ED'],
    ['IT', 'Molto difficile', 5, '≈D/E–E', 'MD'],
    ['IT', 'moderatamente difficile', 3, '≈B/C–C', '≈PD–D'],
    ['IT', 'D+', 4, '≈C/D–D', '≈D'],
    ['FR', 'D', 4, '≈C/D–D', '≈D'],
    ['FR', 'PD', 2, '≈A/B–B', '≈PD'],
    ['CH', null, 1, '≈A', '≈F'],
  ] as const)('reads %s %s at K%i as %s and %s', (country, sourceGrade, difficulty, ...shown) => {
    const route = { country, sourceGrade, difficulty };

    expect(GRADE_SCALES.map((scale) => onScale(route, scale))).toEqual(shown);
  });

  it.each(GRADE_SCALES)('is never easier than K, however a route is regraded: %s', (scale) => {
    const easier = bundledRoutes
      .flatMap((route) => GRADES.map((difficulty) => ({ ...route, difficulty })))
      .map((route) => ({ id: route.id, k: route.difficulty, shown: onScale(route, scale) }))
      .filter(({ k, shown }) => (WORTH[scale]?.[shown.replace(/.*[≈–]/, '')] ?? 0) < k);

    expect(easier).toEqual([]);
  });

  it('stands beside K, and never in its place', () => {
    expect([gradeText(5, null), gradeText(5, 'italian')]).toEqual(['K5', 'K5\u00A0(≈MD)']);
  });
});
