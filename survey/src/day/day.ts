import type { MeasuredRow } from '@cengia/core/catalogue';
import { parkingOf } from '@cengia/core/routes';

import type { Place } from '../extract/mapData';
import { type Walk, walk } from '../paths/walk';
import { isByLift, type ServingLift, servingLift } from './lift';
import {
  familiar,
  fromNamedHut,
  fromNearestParking,
  servingHut,
  servingSummit,
  type Summit,
} from './places';
import type { Site } from './site';

interface Approach {
  walk: Walk;
  from: Omit<NonNullable<MeasuredRow['dayFrom']>, 'altM'>;
  /** False where reports count the day from a place that the map cannot show for certain. */
  isTheDays: boolean;
}

/** What the paths join to a route. */
export interface Day {
  approach: Approach | null;
  fromConfirmedParking: Walk | null;
  fromNearestParking: Walk<Place> | null;
  lift: ServingLift | null;
  hut: Place | undefined;
  summit: Summit | null;
  /** Only ever a time to estimate from. Its line may lead over a cliff, and is never given out. */
  back: Pick<Walk, 'minutes' | 'climb'> | null;
}

type Starts = Pick<Day, 'fromConfirmedParking' | 'fromNearestParking' | 'lift'>;

function byRoad({ listed, reported }: Site, starts: Starts): Approach | null {
  const { fromConfirmedParking: confirmed, fromNearestParking: nearest } = starts;
  const kind = reported?.dayFrom?.kind;

  if (confirmed) {
    const name = (reported?.parkingLat ? reported.parkingName : listed.trailhead) ?? null;

    return { walk: confirmed, from: { kind: 'road', name }, isTheDays: !kind || kind === 'road' };
  }

  if (!nearest) return null;

  const from = { kind: 'nearest_parking', name: nearest.place.names[0] ?? null } as const;

  return { walk: nearest, from, isTheDays: !kind && !parkingOf({ ...listed, ...reported }) };
}

async function approachOf(site: Site, starts: Starts): Promise<Approach | null> {
  const { kind, name } = site.reported?.dayFrom ?? {};
  const { lift } = starts;

  const fromHut = kind === 'hut' && name && (await fromNamedHut(site, name));
  if (fromHut) return { walk: fromHut, from: { kind, name }, isTheDays: true };

  if (!lift || !(kind ? kind === 'lift' : isByLift(site))) return byRoad(site, starts);

  return {
    walk: lift.walk,
    from: { kind: 'lift', name: lift.walk.place.names[0] ?? null },
    isTheDays: !kind || lift.isNamed,
  };
}

export async function dayOf(site: Site): Promise<Day> {
  const { district, listed, reported, start, exit } = site;
  const parking = parkingOf({ ...listed, ...reported });

  const confirmed = parking && (await walk(district, 'to', start, [parking]));
  const nearest = await fromNearestParking(site);
  const lift = await servingLift(site, confirmed ?? nearest);
  const starts = { fromConfirmedParking: confirmed, fromNearestParking: nearest, lift };

  const approach = await approachOf(site, starts);
  const hut = await servingHut(site);
  const summit = await servingSummit(site);
  const top = summit?.onward?.place ?? exit;
  const back = approach && (await walk(district, 'from', top, [approach.walk.place]));

  return {
    ...starts,
    approach,
    summit: summit && { ...summit, place: familiar(summit.place, site) },
    hut: hut && familiar(hut, site),
    back: back && { minutes: back.minutes, climb: back.climb },
  };
}
