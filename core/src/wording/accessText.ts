import type { TFunction } from 'i18next';

import { parkingOf, type RouteFacts } from '../routes';
import type { Format } from './format';

// Sentences made of the recorded facts and nothing more. Where one is missing, they say so.

export type DirectionTopic =
  | 'begins'
  | 'from'
  | 'lift'
  | 'noParking'
  | 'noDay'
  | 'municipality'
  | 'length'
  | 'ends'
  | 'heights'
  | 'noStart'
  | 'trails'
  | 'earlyExit'
  | 'hut'
  | 'down'
  | 'via'
  | 'noWayDown'
  | 'ungraded';

/** Sentences in the order in which they are read, each under what it tells. */
export type Directions = Partial<Record<DirectionTopic, string | false | null>>;

function paragraph(directions: Directions): string {
  return Object.values(directions).filter(Boolean).join(' ');
}

function trailsText(t: TFunction, trails: string[]): string | false {
  return (
    trails.length > 0 &&
    t('directions.trails', { count: trails.length, numbers: trails.join(', ') })
  );
}

function dayFromText(t: TFunction, format: Format, route: RouteFacts): string | null {
  if (!route.dayFrom) return null;

  const { kind, name, altM } = route.dayFrom;
  const place = name && altM !== null ? `${name} (${format.metres(altM)})` : name;

  if (kind !== 'nearest_parking') return place && t(`directions.from.${kind}`, { place });
  if (route.dayMin === null && route.dayAscentM === null) return null;

  return place ? t('directions.nearestNamed', { place }) : t('directions.nearest');
}

export function startDirections(t: TFunction, format: Format, route: RouteFacts): Directions {
  const { dayFrom, trailhead, usesLift, lift, municipality } = route;
  const named = dayFrom?.kind === 'nearest_parking' ? null : dayFrom?.name;
  const rides = dayFrom?.kind === 'lift' || usesLift;

  return {
    begins: trailhead !== named && trailhead && t('directions.trailhead', { place: trailhead }),
    from: dayFromText(t, format, route),
    lift: rides && (lift ? t('directions.liftNamed', { name: lift }) : t('directions.lift')),
    noParking: !parkingOf(route) && t('directions.noParking'),
    noDay: route.dayMin === null && t('directions.noDay'),
    municipality: municipality && t('directions.municipality', { place: municipality }),
  };
}

export function startText(t: TFunction, format: Format, route: RouteFacts): string {
  return paragraph(startDirections(t, format, route));
}

function cableText(t: TFunction, format: Format, route: RouteFacts): string | null {
  const [start, exit] = [route.startAltM, route.exitAltM].map(
    (metres) => metres !== null && format.metres(metres),
  );

  if (start && exit) return t('directions.cable', { start, exit });
  if (start) return t('directions.cableStart', { height: start });

  return exit ? t('directions.cableExit', { height: exit }) : null;
}

export function ferrataDirections(t: TFunction, format: Format, route: RouteFacts): Directions {
  const { lengthM, startsAt, endsAt, earlyExit, hut } = route;

  return {
    length: lengthM !== null && t('directions.length', { length: format.metres(lengthM) }),
    begins: startsAt && t('directions.begins', { place: startsAt }),
    ends: endsAt && t('directions.ends', { place: endsAt }),
    heights: cableText(t, format, route),
    noStart: !route.startKnown && t('directions.noStart'),
    trails: trailsText(t, route.trails),
    earlyExit:
      earlyExit !== null && t(earlyExit ? 'directions.earlyExit' : 'directions.noEarlyExit'),
    hut: hut && t('directions.hut', { place: hut }),
  };
}

export function ferrataText(t: TFunction, format: Format, route: RouteFacts): string {
  return paragraph(ferrataDirections(t, format, route));
}

export function wayDownDirections(t: TFunction, route: RouteFacts): Directions {
  const { wayDown, dayTo, dayTakes } = route;
  const { how = [], via = [], trails = [] } = wayDown ?? {};
  const ways = how.map((way) => t(`directions.how.${way}`)).join(t('directions.and'));

  return {
    down: ways && t('directions.down', { ways }),
    via: via.length > 0 && t('directions.via', { places: via.join(', ') }),
    trails: trailsText(t, trails),
    noWayDown: how.length + via.length + trails.length === 0 && t('directions.noWayDown'),
    ungraded: how.includes('ferrata') && dayTakes.length === 0 && t('directions.ungraded'),
    ends: dayTo && t('directions.oneWay', { place: dayTo }),
  };
}

export function wayDownText(t: TFunction, route: RouteFacts): string {
  return paragraph(wayDownDirections(t, route));
}
