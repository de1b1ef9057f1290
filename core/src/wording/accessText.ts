import type { TFunction } from 'i18next';

import { parkingOf, type RouteFacts } from '../routes';
import type { Format } from './format';

// Sentences made of the recorded facts and nothing more. Where one is missing, they say so.

function paragraph(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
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

export function startText(t: TFunction, format: Format, route: RouteFacts): string {
  const { dayFrom, trailhead, usesLift, lift, municipality } = route;
  const named = dayFrom?.kind === 'nearest_parking' ? null : dayFrom?.name;
  const rides = dayFrom?.kind === 'lift' || usesLift;

  return paragraph(
    trailhead !== named && trailhead && t('directions.trailhead', { place: trailhead }),
    dayFromText(t, format, route),
    rides && (lift ? t('directions.liftNamed', { name: lift }) : t('directions.lift')),
    !parkingOf(route) && t('directions.noParking'),
    route.dayMin === null && t('directions.noDay'),
    municipality && t('directions.municipality', { place: municipality }),
  );
}

function cableText(t: TFunction, format: Format, route: RouteFacts): string | null {
  const [start, exit] = [route.startAltM, route.exitAltM].map(
    (metres) => metres !== null && format.metres(metres),
  );

  if (start && exit) return t('directions.cable', { start, exit });
  if (start) return t('directions.cableStart', { height: start });

  return exit ? t('directions.cableExit', { height: exit }) : null;
}

export function ferrataText(t: TFunction, format: Format, route: RouteFacts): string {
  const { lengthM, startsAt, endsAt, earlyExit, hut } = route;

  return paragraph(
    lengthM !== null && t('directions.length', { length: format.metres(lengthM) }),
    startsAt && t('directions.begins', { place: startsAt }),
    endsAt && t('directions.ends', { place: endsAt }),
    cableText(t, format, route),
    !route.startKnown && t('directions.noStart'),
    trailsText(t, route.trails),
    earlyExit !== null && t(earlyExit ? 'directions.earlyExit' : 'directions.noEarlyExit'),
    hut && t('directions.hut', { place: hut }),
  );
}

export function wayDownText(t: TFunction, { wayDown, dayTo, dayTakes }: RouteFacts): string {
  const { how = [], via = [], trails = [] } = wayDown ?? {};
  const ways = how.map((way) => t(`directions.how.${way}`)).join(t('directions.and'));

  const reported = paragraph(
    ways && t('directions.down', { ways }),
    via.length > 0 && t('directions.via', { places: via.join(', ') }),
    trailsText(t, trails),
  );

  return paragraph(
    reported || t('directions.noWayDown'),
    how.includes('ferrata') && dayTakes.length === 0 && t('directions.ungraded'),
    dayTo && t('directions.oneWay', { place: dayTo }),
  );
}
