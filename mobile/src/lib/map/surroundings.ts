import type { Spot } from '@cengia/core/distance';
import { type Place, placeName, placesNear } from '@cengia/core/places';

import type { Language } from '@/src/lib/i18n/text/define';

import { metresPerPoint, type View } from './view';

/** A place that helps to read a map which has no tiles. */
export interface Landmark extends Spot {
  kind: Place['kind'];
  name: string;
}

/** What is worth naming from each zoom on, most telling first. */
const NAMED: { from: number; kinds: Place['kind'][] }[] = [
  { from: 10, kinds: ['town', 'village', 'summit', 'saddle', 'hut', 'lake', 'hamlet'] },
  { from: 8, kinds: ['city', 'town', 'summit', 'village'] },
  { from: 0, kinds: ['city', 'town'] },
];

export function surroundingsOf(view: View, language: Language): Landmark[] {
  const reachM = (Math.hypot(view.width, view.height) / 2) * metresPerPoint(view);
  const kinds = NAMED.find(({ from }) => view.zoom >= from)?.kinds ?? [];

  return kinds
    .flatMap((kind) => placesNear(view.centre, reachM, kind))
    .map((place) => ({ ...place, name: placeName(place, language) }));
}
