import {
  aWall,
  DOWN_THE_PATH,
  fixesOf,
  type Move,
  spotAt,
  TO_THE_FOOT,
  UP_THE_WALL,
  WHOLE_DAY,
} from '@test/support/recordings';
import { describe, expect, it } from 'vitest';

import type { Route } from '../../routes';
import type { Fix } from '../../tracks';
import { traceOf } from '../trace';
import { climbsIn } from './climbsIn';

const WALL = aWall('wall');

function resultsOf(fixes: Fix[], routes: Route[] = [WALL]): string[] {
  return climbsIn(traceOf(fixes), routes).map(({ verdict }) => {
    if (verdict.is === 'doubtful') return `${verdict.doubt} ${verdict.routeIds.join(' ')}`;

    return verdict.is === 'route' ? verdict.routeId : verdict.is;
  });
}

function fromTheFoot(...moves: Move[]): Fix[] {
  return fixesOf([...TO_THE_FOOT, ...moves]);
}

describe('a climb', () => {
  const day = fixesOf(WHOLE_DAY);
  const isOnWall = ({ lng, heightM }: Fix): boolean => lng === WALL.lng && Number(heightM) > 1000;

  it.each<[string, Fix[]]>([
    ['a fix in three minutes', fixesOf(WHOLE_DAY, { everyS: 180 })],
    ['no heights', day.map((fix) => ({ ...fix, heightM: null }))],
    [
      'a fix that wanders 50 m on the wall',
      day.map((fix, at) => ({
        ...fix,
        ...(isOnWall(fix) && spotAt(50 * Math.sin(at / 9), 0, fix)),
      })),
    ],
    ['an hour in a queue', fromTheFoot([0, 100, 1080, 30], [0, 100, 1080, 60], UP_THE_WALL)],
    ['the cable as its way down', fromTheFoot(UP_THE_WALL, [0, 0, 1000, 80])],
    ['a path back to its foot', fromTheFoot(UP_THE_WALL, [150, 150, 1100, 9], [0, 0, 1000, 9])],
  ])('is found once with %s', (_case, fixes) => {
    expect(resultsOf(fixes)).toEqual(['wall']);
  });

  it("has the mountain's day and times, without the drive", () => {
    const moves: Move[] = [[0, -30_000, 200, 0], [0, -1000, 800, 30], ...WHOLE_DAY.slice(1)];
    const fixes = fixesOf([...moves, [0, -30_000, 200, 30]], { start: '2021-07-03T22:00:00Z' });

    expect(climbsIn(traceOf(fixes), [WALL])).toMatchObject([
      {
        date: '2021-07-04',
        times: { setOff: '00:29', atCable: '00:59', atExit: '02:27', back: '03:30' },
      },
    ]);
  });

  it('shares the walk with a second one', () => {
    const fixes = fromTheFoot(
      UP_THE_WALL,
      [0, 600, 1250, 10],
      [0, 900, 1500, 60],
      ...DOWN_THE_PATH,
    );

    expect(climbsIn(traceOf(fixes), [aWall('upper', { northM: 600 }), WALL])).toMatchObject([
      { verdict: { routeId: 'wall' }, times: { setOff: '07:00', back: null } },
      { verdict: { routeId: 'upper' }, times: { setOff: null, back: '11:10' } },
    ]);
  });
});

describe('no climb', () => {
  it.each<[string, Fix[]]>([
    ['a walk to the foot and back', fromTheFoot([0, 0, 1000, 40], [0, -1000, 800, 25])],
    ['a path far round to the exit', fromTheFoot([700, 100, 1100, 30], [0, 300, 1250, 30])],
    ['a cable car overhead', fromTheFoot([0, 300, 1250, 1], [0, 900, 1700, 2])],
    [
      'a path down past the exit and the start',
      fixesOf([
        [0, 900, 1400, 0],
        [0, 300, 1250, 15],
        [400, 150, 1100, 12],
        [0, 0, 1000, 12],
      ]),
    ],
  ])('is made of %s', (_case, fixes) => {
    expect(resultsOf(fixes)).toEqual([]);
  });

  it('is made of a stroll below a short wall', () => {
    const fixes = fromTheFoot([5, 28, 1003, 20], [0, -1000, 800, 25]);

    expect(resultsOf(fixes, [aWall('short', { spanM: 30, riseM: 80 })])).toEqual([]);
  });
});

describe('a question', () => {
  it.each<[string, Fix[], string]>([
    ['a planned route', fixesOf(WHOLE_DAY).map((fix) => ({ ...fix, timeMs: NaN })), 'if_ferrata'],
    ['a path beside the cable', fromTheFoot([160, 150, 1120, 7], [0, 300, 1250, 7]), 'if_ferrata'],
    ['a retreat', fromTheFoot([0, 190, 1160, 60], [0, -1000, 800, 90]), 'if_finished'],
    ['a watch that was started late', fixesOf([[0, 110, 1090, 0], UP_THE_WALL]), 'if_finished'],
    [
      'a descent of the cable',
      fixesOf([
        [0, 300, 1250, 0],
        [0, 0, 1000, 80],
      ]),
      'if_ferrata',
    ],
    [
      'a watch that was paused from end to end',
      fixesOf(WHOLE_DAY).filter((_fix, at) => at <= 180 || at >= 720),
      'if_ferrata',
    ],
  ])('is asked of %s', (_case, fixes, doubt) => {
    expect(resultsOf(fixes)).toEqual([`${doubt} wall`]);
  });

  it("is asked of a walker's time on a steep way, where no guide gives one", () => {
    const taking = (minutes: number): string[] =>
      resultsOf(fromTheFoot([0, 300, 1250, minutes]), [{ ...WALL, durationMin: null }]);

    expect(taking(32)).toEqual(['if_ferrata wall']);
    expect(taking(50)).toEqual(['wall']);
  });

  it('is asked where two ferratas are 20 m apart, but not at 70 m', () => {
    const beside = (eastM: number): string[] =>
      resultsOf(fixesOf(WHOLE_DAY), [aWall('twin', { eastM }), WALL]);

    expect(beside(20)).toEqual(['which wall twin']);
    expect(beside(70)).toEqual(['wall']);
  });

  it('is asked of slow going past a route with no known ends, and not of a walk', () => {
    const vague = { ...WALL, startKnown: false, exitLat: null, exitLng: null };

    expect(resultsOf(fixesOf(WHOLE_DAY), [vague])).toEqual(['if_ferrata wall']);
    expect(resultsOf(fromTheFoot([900, 0, 1000, 15]), [vague])).toEqual([]);
  });
});
