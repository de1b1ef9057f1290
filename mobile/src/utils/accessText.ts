import type { RouteFacts } from '@cengia/core/routes';
import type { TFunction } from 'i18next';

/** A moderator's words, else sentences made of the recorded facts and nothing more. */
export function accessText(t: TFunction, route: RouteFacts): string | null {
  if (route.access) return route.access;

  const { trailhead, municipality, trails, startsAt, endsAt, hut } = route;

  const sentences = [
    trailhead && t('route.access.trailhead', { place: trailhead }),
    trails.length > 0 &&
      t('route.access.trails', { count: trails.length, numbers: trails.join(', ') }),
    startsAt && t('route.access.startsAt', { place: startsAt }),
    endsAt && t('route.access.endsAt', { place: endsAt }),
    hut && t('route.access.hut', { place: hut }),
    municipality && t('route.access.municipality', { place: municipality }),
  ];

  return sentences.filter(Boolean).join(' ') || null;
}
