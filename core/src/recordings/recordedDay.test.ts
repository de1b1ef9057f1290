import {
  asFit,
  asGpx,
  aWall,
  fixesOf,
  type Move,
  spotAt,
  TO_THE_FOOT,
  WHOLE_DAY,
} from '@test/support/recordings';
import { assert, describe, expect, it } from 'vitest';

import { metresBetween, type Spot } from '../distance';
import { fileOf } from '../importing';
import { newLineOfferSchema, segmentOf } from '../lineOffers';
import { type LineDraft, offeredLineOf, readRecordedDay, withCutMoved, withCutNear } from '.';

const WALL = aWall('wall');
const [CAR_PARK, HOME] = [spotAt(0, -1000), spotAt(0, -2500)];

const FROM_HOME: Move[] = [
  [0, -2500, 700, 0],
  [0, -1000, 800, 25],
  ...WHOLE_DAY.slice(1),
  [0, -2500, 700, 20],
];

async function draftOf(moves: Move[], route = WALL): Promise<LineDraft> {
  const day = await readRecordedDay(fileOf('day.fit', asFit(fixesOf(moves))), route);
  assert(typeof day === 'object' && day.draft);

  return day.draft;
}

function endsFrom(spot: Spot, draft: LineDraft): number[] {
  const line = segmentOf(offeredLineOf(draft));

  return [...line.slice(0, 1), ...line.slice(-1)].map((end) => metresBetween(end, spot));
}

describe('the line of a recorded day', () => {
  it('runs from the car park and back, though the walk began at home', async () => {
    expect(Math.max(...endsFrom(CAR_PARK, await draftOf(FROM_HOME)))).toBeLessThan(20);
  });

  it('keeps 500 m from ends that are at no known trailhead', async () => {
    const draft = await draftOf(FROM_HOME, { ...WALL, parkingLat: null, parkingLng: null });

    expect(Math.min(...endsFrom(HOME, draft))).toBeGreaterThan(499);
  });

  it.each<[string, Move[]]>([
    ['a drive', [[0, -1000, 800, 2]]],
    [
      'the walk before a night',
      [
        [0, -1000, 800, 25],
        [0, -1000, 800, 480],
      ],
    ],
  ])('cannot be stretched over %s', async (_case, before) => {
    const draft = await draftOf([[0, -2500, 700, 0], ...before, ...WHOLE_DAY.slice(1)]);

    expect(Math.max(...endsFrom(CAR_PARK, withCutNear(draft, 'start', HOME)))).toBeLessThan(60);
  });

  it('is never cut into the cable', async () => {
    const draft = withCutMoved(withCutMoved(await draftOf(WHOLE_DAY), 'start', 999), 'end', -999);
    const { points, cable } = offeredLineOf(draft);

    expect(cable).toEqual([0, points.length - 1]);
    expect(Number(points.at(-1)?.[2]) - Number(points[0]?.[2])).toBeGreaterThan(230);
  });

  it('has its cable marked by the member, on a route with only a rough position', async () => {
    const rough = { ...WALL, ...spotAt(-900, -500), startKnown: false, exitLat: null };
    const draft = await draftOf(WHOLE_DAY, rough);
    const marked = withCutNear(withCutNear(draft, 'cableStart', WALL), 'cableEnd', spotAt(0, 300));
    const { points, cable } = offeredLineOf(marked);

    expect(draft.knowsCable).toBe(false);
    expect(cable.map((at) => Math.round(Number(points[at]?.[2]) / 10) * 10)).toEqual([1000, 1250]);
  });

  it('fits an offer after a day of 40 km', async () => {
    const draft = await draftOf([...WHOLE_DAY, [20_000, 0, 800, 300], [0, -1000, 800, 300]]);

    expect(newLineOfferSchema.shape.line.safeParse(offeredLineOf(draft)).error).toBeUndefined();
  });
});

describe('a recording for a check-in', () => {
  const untimed = fixesOf(WHOLE_DAY).map((fix) => ({ ...fix, timeMs: 0 }));

  it.each([
    ['elsewhere', 'a.gpx', asGpx(fixesOf(WHOLE_DAY, { origin: { lat: 47, lng: 11 } }))],
    ['no_times', 'a.gpx', asGpx(untimed)],
    ['damaged', 'a.gpx', asGpx(untimed).subarray(0, 900)],
    ['other_format', 'a.csv', Buffer.from('Route,Date')],
  ])('is refused as %s', async (fault, name, bytes) => {
    expect(await readRecordedDay(fileOf(name, bytes), WALL)).toBe(fault);
  });

  it('gives only the ends of the day, and no line, if the cable does not show in it', async () => {
    const file = fileOf('a.gpx', asGpx(fixesOf([...TO_THE_FOOT, [0, -1000, 800, 20]])));

    expect(await readRecordedDay(file, WALL)).toMatchObject({
      times: { setOff: '07:00', atCable: null, atExit: null, back: '07:50' },
      draft: null,
    });
  });
});
