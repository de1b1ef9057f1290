import { describe, expect, it } from 'vitest';

import { type RouteFacts, timeOnRoute } from '../routes';
import type { Weights } from './estimate';
import { mergeRows } from './merge';
import type { ListedRow, MeasuredRow, ReportedRow } from './schema';

const WEIGHTS: Weights = {
  approachBaseMin: 0,
  approachPerWalkMin: 1,
  cableMinPerMetreUp: 0.3,
  cableMinPerMetreAlong: 0,
  cableMinPerGrade: 10,
  backPerApproachMin: 1,
  backPerCableMin: 0.25,
  climbDownPerCableMin: 0.75,
  backMinPerMetreOnward: 0.3,
  ascentBaseM: 0,
  ascentPerMetreOfRise: 1,
  ascentPerMetreClimbed: 1,
  ascentPerMetreOnward: 1,
};

const id = 'made-up';
const PLAIN = { id, name: 'Made up', country: 'IT', region: 'Veneto', lat: 46, lng: 12 };
const GROUND = { gainM: 300, lengthM: 600, approachMin: 60, approachAscentM: 400 };

function merged(rows: {
  listed?: Partial<ListedRow>;
  reported?: Partial<ReportedRow>;
  measured?: Partial<MeasuredRow>;
}): RouteFacts {
  const listed: ListedRow = { ...PLAIN, difficulty: 3, ...rows.listed };
  const reported = rows.reported && { id, reading: ['https://example.org/'], ...rows.reported };

  return mergeRows({ listed, reported, measured: { id, ...rows.measured } }, WEIGHTS);
}

describe('merging', () => {
  it("puts a register's fact before a reported one, and that before a measured one", () => {
    const facts = merged({
      listed: { durationMin: 100, lengthM: 900 },
      reported: { durationMin: 80, aspect: 'S' },
      measured: { aspect: 'SW', lengthM: 700, gainM: 300 },
    });

    expect(facts).toMatchObject({ durationMin: 100, lengthM: 900, aspect: 'S', gainM: 300 });
    expect(facts).toMatchObject({ reported: ['aspect'], measured: ['gainM'], estimated: [] });
    expect(facts.modelLabelled).toEqual(['aspect']);
  });

  it('moves a route to its measured start', () => {
    expect(merged({ measured: { lat: 46.1, lng: 12.1 } })).toMatchObject({ lat: 46.1, lng: 12.1 });
  });

  it("takes a page's heights only where there are no others", () => {
    const reported = { cable: { startAltM: 1000, exitAltM: 1250 } };

    expect(merged({ reported })).toMatchObject({ altMinM: 1000, altMaxM: 1250, gainM: 250 });
    expect(merged({ reported, measured: { altMaxM: 900 } })).toMatchObject({
      altMinM: null,
      altMaxM: 900,
    });
  });

  it('adds reported features to the listed ones', () => {
    const facts = merged({
      listed: { features: ['bridge'] },
      reported: { features: ['ladder', 'bridge'], usesLift: true },
    });

    expect(facts.features).toEqual(['bridge', 'ladder', 'cable_car']);
  });
});

describe('a day', () => {
  it('is estimated from the ground where nobody reports it', () => {
    const facts = merged({ measured: { ...GROUND, aspect: 'N' } });

    expect(facts).toMatchObject({ approachMin: 60, descentMin: 90, dayMin: 270, dayAscentM: 700 });
    expect(timeOnRoute(facts)).toEqual({ minutes: 120, estimated: true });
    expect(facts.estimated.sort()).toEqual([
      'approachMin',
      'aspect',
      'dayAscentM',
      'dayMin',
      'descentMin',
    ]);
  });

  it('includes the walk on to its summit', () => {
    const facts = merged({ measured: { ...GROUND, rough: { summitAscentM: 100 } } });

    expect(facts).toMatchObject({ dayMin: 300, dayAscentM: 800 });
  });

  it('takes longer where the way down is a ferrata too', () => {
    const reported: Partial<ReportedRow> = { wayDown: { how: ['ferrata'], via: [], trails: [] } };

    expect(merged({ reported, measured: GROUND })).toMatchObject({ descentMin: 150, dayMin: 330 });
  });

  it('keeps its reported time, and shares it among the stages that are not', () => {
    const facts = merged({ reported: { dayMin: 400, durationMin: 100 }, measured: GROUND });

    expect(facts).toMatchObject({ dayMin: 400, approachMin: 125, descentMin: 175 });
    expect(facts.estimated).not.toContain('dayMin');
  });

  it('counts from the reported start, and not from a car park far above it', () => {
    const facts = merged({
      reported: { dayFrom: { kind: 'road', name: 'Valley', altM: 800 } },
      measured: { gainM: 300, startAltM: 2000, rough: { approachMin: 10, approachAscentM: 20 } },
    });

    expect(facts).toMatchObject({ approachMin: 200, dayAscentM: 1500 });
  });

  it('is not recorded where nothing is known of the approach', () => {
    const facts = merged({ measured: { gainM: 300, lengthM: 600 } });

    expect(facts).toMatchObject({ dayMin: null, dayAscentM: null, estimated: [] });
    expect(timeOnRoute(facts)).toBeNull();
  });
});
