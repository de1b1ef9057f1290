import { type Grade, NOTHING_RECORDED, type RouteFacts } from '@cengia/core/routes';
import { lengthOf } from '@cengia/core/tracks';
import type { Context } from '@cengia/server/context';
import { inTransaction } from '@cengia/server/db/transaction';
import { addRoute } from '@cengia/server/features/routes/facts';
import { attachTrack } from '@cengia/server/features/tracks/queries';
import type { Server } from '@cengia/server/server';
import { routes } from '@cengia/server/tables/routes';

import { type Climb, drawClimb } from './tracks';

const SHARED_FACTS = {
  ...NOTHING_RECORDED,
  country: 'IT',
  municipality: 'Demo village',
  massif: 'Demo mountains',
  trailhead: 'Demo pass',
  hut: 'Demo hut',
} satisfies Partial<RouteFacts>;

interface DemoRoute extends Partial<RouteFacts> {
  id: string;
  name: string;
  region: string;
  difficulty: Grade;
  climb: Climb;
}

/** Routes that do not exist, and so can have every figure and a track. */
export const DEMO_ROUTES = {
  tower: {
    id: 'demo-tower',
    name: 'Demo ferrata of the Tower',
    altNames: ['Demo tower'],
    region: 'Trentino-Alto Adige',
    difficulty: 3,
    sourceGrade: 'Demo C',
    durationMin: 180,
    features: ['bridge', 'ladder'],
    access:
      'This route is made up. From Demo pass, follow trail D1 past Demo hut to the first cable.',
    startsAt: 'Demo gully',
    endsAt: 'Demo tower',
    trails: ['D1'],
    parkingLat: 46.5712,
    parkingLng: 11.8391,
    dayFrom: { kind: 'road', name: 'Demo pass', altM: 1950 },
    dayMin: 330,
    dayAscentM: 850,
    approachMin: 45,
    descentMin: 105,
    wayDown: { how: ['path'], via: ['Demo hut'], trails: ['D4'] },
    closure: null,
    climb: {
      start: { lat: 46.5805, lng: 11.8312 },
      northM: 480,
      eastM: 1050,
      bottomM: 2200,
      topM: 2800,
      walls: 3,
    },
  },
  ledges: {
    id: 'demo-ledges',
    name: 'Demo ferrata of the Ledges',
    altNames: ['Demo ledges'],
    region: 'Veneto',
    difficulty: 2,
    sourceGrade: 'Demo B',
    durationMin: 105,
    features: ['bridge', 'cable_car'],
    access: 'This route is made up. Take the Demo cable car, then trail D2 to the first ledge.',
    startsAt: 'Demo top station',
    endsAt: 'Demo saddle',
    trails: ['D2'],
    parkingLat: 46.4431,
    parkingLng: 12.1204,
    closure: null,
    climb: {
      start: { lat: 46.4512, lng: 12.1335 },
      northM: -420,
      eastM: 1500,
      bottomM: 1840,
      topM: 2120,
      walls: 2,
    },
  },
  gorge: {
    id: 'demo-gorge',
    name: 'Demo ferrata of the Gorge',
    altNames: ['Demo gorge'],
    region: 'Lombardia',
    difficulty: 5,
    sourceGrade: 'Demo D/E',
    durationMin: 255,
    features: ['ladder', 'zipline'],
    access: 'This route is made up. From Demo village, follow trail D3 upstream into the gorge.',
    startsAt: 'Demo waterfall',
    endsAt: 'Demo meadow',
    trails: ['D3'],
    parkingLat: 46.0153,
    parkingLng: 10.1187,
    closure: {
      reason: 'Demo winter closure',
      checkedOn: '2026-10-01',
      from: '11-01',
      until: '05-15',
    },
    climb: {
      start: { lat: 46.0208, lng: 10.1123 },
      northM: 700,
      eastM: -1100,
      bottomM: 1050,
      topM: 1930,
      walls: 4,
    },
  },
} satisfies Record<string, DemoRoute>;

function addDemoRoute(ctx: Context, { id, climb, ...facts }: DemoRoute): void {
  const line = drawClimb(climb);
  const segments = [line];

  addRoute(ctx, id, {
    ...SHARED_FACTS,
    ...facts,
    ...climb.start,
    startKnown: true,
    startAltM: climb.bottomM,
    exitAltM: climb.topM,
    exitLat: line.at(-1)?.lat ?? null,
    exitLng: line.at(-1)?.lng ?? null,
    lengthM: Math.round(lengthOf(segments) / 10) * 10,
    gainM: climb.topM - climb.bottomM,
    altMinM: climb.bottomM,
    altMaxM: climb.topM,
  });
  attachTrack(ctx, { routeId: id, source: 'gpx', track: { segments, creditsOsm: false } });
}

/** Adds those that are missing, so that what a moderator did to the others stays. */
export async function addDemoRoutes({ ctx }: Server): Promise<void> {
  inTransaction(ctx.db, () => {
    const stored = ctx.db.select({ id: routes.id }).from(routes).all();

    for (const route of Object.values(DEMO_ROUTES)) {
      if (!stored.some(({ id }) => id === route.id)) addDemoRoute(ctx, route);
    }
  });
}
