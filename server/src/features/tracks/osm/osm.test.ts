import { readGpx, trackApi } from '@cengia/core/tracks';
import { describe, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../../test/support/factories';
import { aGpxTrack, attachGpx, pointsAt } from '../../../../../test/support/gpx';
import { serverForTest } from '../../../../../test/support/serverForTest';
import { importOsmTracks } from './importTracks';
import { joinWays } from './joinWays';
import { readOsmExport } from './readExport';
import { gatherLines, shapesById } from './shapes';

// The Tridentina's relation and ways. Node n lies n thousandths of a degree north of its start.
const RELATION = 6625270;
const WAYS = [38424728, 38424729, 171421505, 171421509, 827478744, 827485514];
const START = { lat: 46.54566, lng: 11.82494 };

const place = (node: number): object => ({ lat: START.lat + node / 1000, lon: START.lng });

function ways(...lines: (number | null)[][]): object[] {
  return lines.map((nodes, index) => ({
    type: 'way',
    id: WAYS[index],
    ref: WAYS[index],
    geometry: nodes.map((node) => (node === null ? null : place(node))),
  }));
}

function feature(id: string, nodes: number[]): object {
  const coordinates = nodes.map((node) => Object.values(place(node)).reverse());

  return { properties: { '@id': id }, geometry: { type: 'LineString', coordinates } };
}

function joinedNodes(data: object): number[][] {
  const shapes = shapesById(readOsmExport(JSON.stringify(data)));
  const { lines } = gatherLines([`r${RELATION}`, ...WAYS.map((id) => `w${id}`)], shapes);

  return joinWays(lines, START).map((segment) =>
    segment.map((point) => Math.round((point.lat - START.lat) * 1000)),
  );
}

const exportOf = (...lines: number[][]): ReturnType<typeof readOsmExport> =>
  readOsmExport(JSON.stringify({ elements: ways(...lines) }));

describe('reading OpenStreetMap data', () => {
  const itself = { type: 'relation', ref: RELATION };
  const nodes = [0, 1, 2].map((id) => ({ type: 'node', id, ...place(id) }));
  const bareWay = { type: 'way', id: WAYS[0] };

  it.each([
    ['ways with geometry', { elements: ways([0, 1], [1, 2]) }],
    ['ways with separate nodes', { elements: [{ ...bareWay, nodes: [0, 1, 2] }, ...nodes] }],
    ['a way that comes again without geometry', { elements: [...ways([0, 1, 2]), bareWay] }],
    [
      'members with geometry',
      { elements: [{ ...itself, id: RELATION, members: [itself, ...ways([0, 1, 2])] }] },
    ],
    [
      'GeoJSON',
      { features: [feature(`relation/${RELATION}`, [0, 1, 2]), feature(`way/${WAYS[0]}`, [2, 1])] },
    ],
  ])('finds one line in %s', (_form, data) => {
    expect(joinedNodes(data)).toEqual([[0, 1, 2]]);
  });

  it.each([
    ['<osm version="0.6"/>', '[out:json]'],
    ['{"elements": [', 'not valid JSON'],
    ['null', 'neither Overpass JSON'],
    [JSON.stringify({ elements: [bareWay] }), 'out geom'],
    [JSON.stringify({ elements: ways([0, 99_000]) }), 'elements.0.geometry.1.lat'],
    [JSON.stringify({ elements: ways([0, 1]), remark: 'runtime error: timed out' }), 'timed out'],
  ])('refuses %s', (text, reason) => {
    expect(() => readOsmExport(text)).toThrow(reason);
  });
});

describe('joining ways', () => {
  it.each([
    ['orders and turns them from the start', '3 2|4 3|0 1|2 1', '0 1 2 3 4'],
    ['never draws across a gap', '8 7|4 5|1 0', '0 1|4 5|7 8'],
    ['cuts a way where nodes were left out', '0 1 ? 3 4', '0 1|3 4'],
    ['keeps a branch apart', '0 1|1 2|1 5', '0 1 2|1 5'],
    ['keeps the mapped direction when the start is unknown', '5 0 -2', '5 0 -2'],
  ])('%s', (_rule, given, expected) => {
    const lines = given
      .split('|')
      .map((way) => way.split(' ').map((node) => (node === '?' ? null : Number(node))));
    const joined = joinedNodes({ elements: ways(...lines) });

    expect(joined.map((nodes) => nodes.join(' ')).join('|')).toBe(expected);
  });
});

describe('importing', () => {
  const download = [trackApi.download, { params: { id: TRIDENTINA.id } }] as const;

  it('credits OpenStreetMap, says what is missing, and changes nothing the second time', async () => {
    const { ctx, guest } = await serverForTest();
    const first = importOsmTracks(ctx, exportOf([0, 1]));

    expect(first.matched).toMatchObject([{ routeId: TRIDENTINA.id, outcome: 'added' }]);
    expect(first.matched[0]?.missing).toContain(`w${WAYS[1]}`);
    expect(first.notInExport).toContain('it-amicizia');
    expect(await guest(...download)).toContain('OpenStreetMap contributors');
    expect(importOsmTracks(ctx, exportOf([0, 1])).matched).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });

  it('swaps a track for a fuller one, and not for a fragment or a far line', async () => {
    const { ctx } = await serverForTest();
    const outcomeOf = (...nodes: number[]): unknown =>
      importOsmTracks(ctx, exportOf(nodes)).matched[0]?.outcome;

    expect(outcomeOf(0, 1)).toBe('added');
    expect(outcomeOf(0, 1, 2)).toBe('replaced');
    expect(outcomeOf(1, 2)).toBe('kept');
    expect(outcomeOf(100, 200)).toBe('refused');
  });

  it("leaves a moderator's track alone", async () => {
    const server = await serverForTest();
    const file = aGpxTrack(pointsAt([46.545, 46.5451]));
    await attachGpx(server.member('Mara', 'moderator'), TRIDENTINA.id, file);

    expect(importOsmTracks(server.ctx, exportOf([0, 9])).matched).toMatchObject([
      { outcome: 'kept' },
    ]);
    expect(readGpx(await server.guest(...download))).toEqual(readGpx(file));
  });
});
