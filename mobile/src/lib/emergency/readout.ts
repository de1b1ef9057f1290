import { MINUTE_MS } from '@cengia/core/daylight';
import { metresBetween, type Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

import type { Position } from '@/src/lib/services/locator';

const OLD_AFTER_MINUTES = 5;
const ROUGH_ABOVE_M = 100;

/** A position in words, the same on the card and in a shared message. Null is "not known". */
export interface Readout {
  latitude: string;
  longitude: string;
  altitude: string | null;
  accuracy: string | null;
  age: string;
  takenAt: string;
  /** Reasons not to take the position at its word. */
  doubts: ('old' | 'rough')[];
  nearest: { id: string; name: string; place: string; distance: string } | null;
}

/** With a decimal point and the international letters, whatever the language. */
function degrees(value: number, positive: string, negative: string): string {
  return `${Math.abs(value).toFixed(5)}° ${value < 0 ? negative : positive}`;
}

export function placeOf({ massif, municipality, region }: Route): string {
  return [massif, municipality, region].filter(Boolean).join(', ');
}

function nearestTo(spot: Spot, routes: Route[], format: Format): Readout['nearest'] {
  const [closest] = routes
    .map((route) => ({ route, metres: metresBetween(spot, route) }))
    .sort((a, b) => a.metres - b.metres);
  if (!closest) return null;

  const { id, name } = closest.route;

  return { id, name, place: placeOf(closest.route), distance: format.distance(closest.metres) };
}

export function doubtsAbout({ accuracyM, takenAt }: Position, now: number): Readout['doubts'] {
  const doubts: Readout['doubts'] = [];
  if (now - Date.parse(takenAt) >= OLD_AFTER_MINUTES * MINUTE_MS) doubts.push('old');
  if (accuracyM !== null && accuracyM > ROUGH_ABOVE_M) doubts.push('rough');

  return doubts;
}

interface Surroundings {
  routes: Route[];
  now: number;
  t: TFunction;
  format: Format;
}

export function readOut(position: Position, { routes, now, t, format }: Surroundings): Readout {
  const { lat, lng, altitudeM, accuracyM, takenAt } = position;
  const minutes = Math.floor((now - Date.parse(takenAt)) / MINUTE_MS);

  return {
    latitude: degrees(lat, 'N', 'S'),
    longitude: degrees(lng, 'E', 'W'),
    altitude: altitudeM === null ? null : format.metres(altitudeM),
    accuracy: accuracyM ? `±${format.metres(Math.ceil(accuracyM))}` : null,
    age:
      minutes < 1 ? t('emergency.justNow') : t('emergency.ago', { time: format.minutes(minutes) }),
    takenAt: `${takenAt.slice(0, 10)} ${takenAt.slice(11, 16)} UTC`,
    doubts: doubtsAbout(position, now),
    nearest: nearestTo(position, routes, format),
  };
}

/** It names the time of the fix and not its age, since a message can arrive much later. */
export function positionMessage(t: TFunction, readout: Readout, dayRoute?: Route): string {
  const { latitude, longitude, nearest } = readout;

  const facts = (['accuracy', 'altitude', 'takenAt'] as const).map(
    (fact) => `${t(`emergency.${fact}`)}: ${readout[fact] ?? t('emergency.unknown')}`,
  );
  const started = dayRoute && `${t('emergency.dayRoute')}: ${dayRoute.name} (${placeOf(dayRoute)})`;
  const near = nearest && [
    `${t('emergency.nearest')}: ${nearest.name} (${nearest.place})`,
    t('emergency.distance', nearest),
  ];

  return [`${t('emergency.position')}: ${latitude}, ${longitude}`]
    .concat(facts, started ?? [], near ?? [])
    .join('\n');
}
