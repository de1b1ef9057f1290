import { describe, expect, it } from 'vitest';

import { aGpxTrack } from '../../../test/support/gpx';
import { GpxReader, heightProfileOf, lengthOf, type ReadTrack } from '.';

function point(lat: number | string, height: number, minute?: number): string {
  const time =
    minute === undefined ? '' : `<time>${new Date(minute * 60_000).toISOString()}</time>`;

  return `<trkpt lat="${lat}" lon="11.826"><ele>${height}</ele>${time}</trkpt>`;
}

/** Twelve fixes up a wall, 45 m and a minute apart. */
const CLIMB = Array.from({ length: 12 }, (_, step) =>
  point(46.545 - step * 0.0004, 1970 + step * 40, step),
);

const SPIKE = point(46.01, 2190);

const NOTHING = { points: 0, heights: 0, copies: 0 };

function read(...segments: string[][]): ReadTrack {
  return new GpxReader().write(aGpxTrack(...segments.map((points) => points.join('')))).finish();
}

function after(count: number, line: string[], ...points: string[]): string[] {
  return [...line.slice(0, count), ...points, ...line.slice(count)];
}

function midway(...points: string[]): string[] {
  return after(6, CLIMB, ...points);
}

describe('a recording gives the clean line', () => {
  it.each([
    ['a stale first fix', [[point(46.6, 1560, -600), ...CLIMB]], { points: 1 }],
    ['thirty of them', [[...Array<string>(30).fill(point(46.6, 1560)), ...CLIMB]], { points: 30 }],
    ['two far apart', [[point(47.6, 500), point(46.6, 1560), ...CLIMB]], { points: 2 }],
    [
      'two in a segment of their own',
      [[point(46.6, 1560, -9), point(46.6001, 1560, -8)], CLIMB],
      { points: 2 },
    ],
    ['a last fix at home', [[...CLIMB, point(47.5, 500, 300)]], { points: 1 }],
    ['a spike', [midway(point(46.01, 2190, 5.5))], { points: 1 }],
    ['a near but sudden one', [midway(point(46.549, 2190, 5.5))], { points: 1 }],
    ['a spike of two fixes', [midway(point(46.01, 2190), point(46.0101, 2190))], { points: 2 }],
    ['a spike each way', [midway(point(46.01, 2190), point(47.01, 2190))], { points: 2 }],
    ['a spike after the first fix', [after(1, CLIMB, SPIKE)], { points: 1 }],
    ['two spikes to one place', [after(4, midway(SPIKE), SPIKE)], { points: 2 }],
    ['segments that overlap', [CLIMB, CLIMB.slice(8)], { points: 4 }],
    ['points with no position', [midway(point('', 2190), point('NaN', 2190))], { points: 2 }],
    ['a latitude of 180', [midway(point(179.9999999, 2190))], { points: 1 }],
    [
      'untimed points written twice',
      [[...CLIMB, ...CLIMB].map((fix) => fix.replace(/<time>.*time>/, ''))],
      { copies: 1 },
    ],
    ['its segment written twice', [CLIMB, CLIMB], { copies: 1 }],
    ['its points written twice', [[...CLIMB, ...CLIMB]], { copies: 1 }],
  ])('with %s, and says what it left out', (_glitch, segments, leftOut) => {
    expect(read(...segments)).toEqual({ ...read(CLIMB), leftOut: { ...NOTHING, ...leftOut } });
  });
});

describe('a height is unknown', () => {
  it.each([
    ['while it is still zero', [point(46.5458, 0), point(46.5454, 0), ...CLIMB], 2],
    ['while it is -1 and then zero', [point(46.5458, -1), point(46.5454, 0), ...CLIMB], 2],
    ['where it spikes after the first fix', after(1, CLIMB, point(46.5448, 4000)), 1],
    ['where it spikes', midway(point(46.5428, 4000)), 1],
  ])('%s', (_glitch, points, heights) => {
    const { segments, leftOut } = read(points);

    expect(segments.flat()).toHaveLength(points.length);
    expect(heightProfileOf(segments)).toMatchObject({ lowestM: 1970, highestM: 2410 });
    expect(leftOut).toEqual({ ...NOTHING, heights });
  });
});

describe('nothing is left out of', () => {
  it('a way out and back', () => {
    const { segments } = read(CLIMB, [...CLIMB].reverse());

    expect(lengthOf(segments)).toBeCloseTo(2 * lengthOf(read(CLIMB).segments));
  });

  it('a line that goes on beyond a long tunnel', () => {
    const beyond = CLIMB.map((fix) => fix.replace('46.54', '46.52').replace('T00', 'T01'));

    expect(read([...CLIMB, ...beyond]).leftOut).toEqual(NOTHING);
  });

  it('a cliff that begins in the sea', () => {
    expect(read([point(40, 0), point(40.0001, 20), point(40.0002, 60)]).leftOut).toEqual(NOTHING);
  });
});
