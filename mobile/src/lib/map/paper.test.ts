import { bundledRoutes } from '@cengia/core/catalogue';
import { metresBetween } from '@cengia/core/distance';
import { waypointsOf } from '@cengia/core/guide';
import { describe, expect, it } from 'vitest';

import { type Box, boxAround, overlaps } from './lettering';
import { markersFor } from './markers';
import { type Contents, layOut, type Paper } from './paper';
import { surroundingsOf } from './surroundings';
import {
  boundsOf,
  dragged,
  magnified,
  projection,
  scaleBarOf,
  spotAt,
  viewBesideButtons,
  viewOf,
} from './view';

const CARD = { width: 286, height: 220 };
const BUTTON = { x: 234, y: 168, width: 44, height: 44 };

const CAR = { lat: 46.5477, lng: 11.8229 };
const HUT = { lat: 46.5363, lng: 11.8218 };

const NOTHING: Contents = { pins: [], lines: [], markers: markersFor([], '2026-07-01', new Map()) };

describe('a view', () => {
  const view = viewOf([CAR, HUT], CARD);

  it('has north up, and a scale bar that measures what is drawn', () => {
    const project = projection(view);
    const [car, hut] = [project(CAR), project(HUT)];
    const { metres, length } = scaleBarOf(view);
    const measuredM = (Math.hypot(car.x - hut.x, car.y - hut.y) / length) * metres;

    expect([car.y, hut.y].map(Math.round)).toEqual([40, 180]);
    expect(metres).toBe(500);
    expect(measuredM / metresBetween(CAR, HUT)).toBeCloseTo(1, 2);
  });

  it('is the one that tiles show for its bounds', () => {
    const [west, south, east, north] = boundsOf(view);
    const corners = [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ];

    expect(viewOf(corners, CARD).zoom).toBeCloseTo(view.zoom, 6);
  });

  it('keeps the ground under a finger that drags or pinches', () => {
    const finger = { x: 60, y: 50 };
    const ground = spotAt(view, finger);
    const moved = magnified(dragged(view, { x: 30, y: 20 }), 3, { x: 90, y: 70 });

    expect(metresBetween(ground, spotAt(moved, { x: 90, y: 70 }))).toBeLessThan(0.01);
  });
});

function faultsOf({ labels, landmarks, pins, clusters }: Paper): Box[] {
  const words = [...labels, ...landmarks.map(({ label }) => label)];
  const all = [...words, ...[...pins, ...clusters, ...landmarks].map(boxAround), BUTTON];

  return words.filter(
    (box) =>
      all.some((other) => other !== box && overlaps(box, other)) ||
      Math.min(box.x, box.y, CARD.width - box.x - box.width, CARD.height - box.y - box.height) < 0,
  );
}

describe('on a small card', () => {
  it('every pin of a route shows, and no label collides or leaves the frame', () => {
    for (const route of bundledRoutes.filter((_, index) => index % 9 === 0)) {
      const pins = waypointsOf(route).map((each) => ({ ...each, label: each.name ?? each.kind }));
      const view = viewBesideButtons(pins, CARD);
      const paper = layOut(view, { ...NOTHING, pins }, surroundingsOf(view, 'de'), [BUTTON]);

      expect(paper.pins, route.id).toHaveLength(pins.length);
      expect(faultsOf(paper), route.id).toEqual([]);
    }
  });

  it('a car park at the foot of the cable moves aside, and the start stays true', () => {
    const pins = [
      { ...CAR, lng: CAR.lng - 0.0003, kind: 'parking', label: 'Car park' },
      { ...CAR, kind: 'start', label: 'Start' },
    ] as const;
    const view = viewOf([CAR, HUT], CARD);
    const [start, parking] = layOut(view, { ...NOTHING, pins }, [], []).pins;

    expect(start).toMatchObject({ kind: 'start', ...projection(view)(CAR) });
    expect(Number(start?.x) - Number(parking?.x)).toBeGreaterThan(23);
  });

  it('a few routes on one spot each show their grade', () => {
    const routes = bundledRoutes.slice(0, 3).map((route) => ({ ...route, ...HUT }));
    const markers = markersFor(routes, '2026-07-01', new Map());
    const { clusters } = layOut(viewOf(routes, CARD), { ...NOTHING, markers }, [], []);

    expect(new Set(clusters.map(({ x, y }) => `${x} ${y}`)).size).toBe(3);
  });

  it("the whole catalogue's clusters add up", () => {
    const alpine = bundledRoutes.filter(({ lat, lng }) => lat > 44 && lat < 48 && lng > 5);
    const markers = markersFor(alpine, '2026-07-01', new Map());
    const view = viewOf(alpine, CARD);
    const paper = layOut(view, { ...NOTHING, markers }, surroundingsOf(view, 'en'), [BUTTON]);

    expect(paper.clusters.flatMap(({ routes }) => routes)).toHaveLength(alpine.length);
    expect(faultsOf(paper)).toEqual([]);
  });
});
