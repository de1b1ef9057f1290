import type { MeasuredRow } from '@cengia/core/catalogue';
import { metresBetween } from '@cengia/core/distance';
import { least } from 'd3-array';

import type { Place } from '../extract/mapData';
import { type Walk, walk } from '../paths/walk';
import { isByLift, PARKING_M, type ServingLift, servingLift } from './lift';
import { fromNamedHut, fromNearestParking, servingHut, servingSummit, type Summit } from './places';
import { type Site, walkIn } from './site';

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
  nearestParking: Place | undefined;
  lift: ServingLift | null;
  hut: Place | undefined;
  summit: Summit | null;
  /** Only ever a time to estimate from. Its line may lead over a cliff, and is never given out. */
  back: Pick<Walk, 'minutes' | 'climb'> | null;
}

interface Starts {
  confirmed: Walk | null;
  nearest: Walk<Place> | null;
  lift: ServingLift | null;
}

function byRoad({ listed, parking, reported }: Site, starts: Starts): Approach | null {
  const { confirmed, nearest } = starts;
  const kind = reported?.dayFrom?.kind;

  if (confirmed) {
    const name = (reported?.parkingLat ? reported.parkingName : listed.trailhead) ?? null;

    return { walk: confirmed, from: { kind: 'road', name }, isTheDays: !kind || kind === 'road' };
  }

  if (!nearest) return null;

  const from = { kind: 'nearest_parking', name: nearest.place.names[0] ?? null } as const;

  return { walk: nearest, from, isTheDays: !kind && !parking };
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

function parkingByLift({ district }: Site, { first: { bottom } }: ServingLift): Place | undefined {
  const near = district.map.placesNear(bottom, PARKING_M, 'parking');

  return least(near, (place) => metresBetween(place, bottom));
}

export async function dayOf(site: Site): Promise<Day> {
  const { district, parking, exit } = site;

  const confirmed = parking && (await walkIn(site, [parking]));
  const nearest = confirmed ? null : await fromNearestParking(site);
  const lift = await servingLift(site, confirmed ?? nearest);
  const approach = await approachOf(site, { confirmed, nearest, lift });

  const summit = await servingSummit(site);
  const top = summit?.onward?.place ?? exit;
  const back = approach && (await walk(district, 'from', top, [approach.walk.place]));

  return {
    approach,
    fromConfirmedParking: confirmed,
    nearestParking:
      (lift && approach?.from.kind === 'lift' && parkingByLift(site, lift)) || nearest?.place,
    lift,
    hut: await servingHut(site),
    summit,
    back: back && { minutes: back.minutes, climb: back.climb },
  };
}
