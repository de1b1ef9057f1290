import type { TFunction } from 'i18next';

import { isClosedOn, type Route, type RouteFacts } from '../routes';
import type { Format } from './format';

export interface Caution {
  kind: Route['cautions'][number] | 'fromHut' | 'oneWay';
  label: string;
}

export function seasonText(t: TFunction, format: Format, { season }: RouteFacts): string[] {
  if (!season) return [];

  const { from, until } = season;
  const allYear = (until % 12) + 1 === from;
  const months = [...new Set([from, until])].map((month) => format.month(month)).join('–');

  return [allYear ? t('guide.allYear') : t('guide.season', { months })];
}

/** A route's season and features, each in a word or two. */
export function featureTags(t: TFunction, format: Format, route: RouteFacts): string[] {
  return [
    ...seasonText(t, format, route),
    ...route.features.map((feature) => t(`route.feature.${feature}`)),
    ...(route.earlyExit ? [t('facts.earlyExit')] : []),
  ];
}

/** What must be known beforehand. */
export function cautionTags(t: TFunction, { cautions, dayFrom, dayTo }: RouteFacts): Caution[] {
  const tags: Caution[] = cautions.map((kind) => ({ kind, label: t(`guide.caution.${kind}`) }));

  if (dayFrom?.kind === 'hut') tags.push({ kind: 'fromHut', label: t('guide.fromHut') });
  if (dayTo !== null) tags.push({ kind: 'oneWay', label: t('guide.oneWay') });

  return tags;
}

/** Says that one of the `others` that the day takes is closed, or harder than the route itself. */
export function dayWarnings(
  t: TFunction,
  route: RouteFacts,
  others: RouteFacts[],
  today: string,
): { closed: string | null; harder: string | null } {
  const hardest = others.reduce((a, b) => (b.difficulty > a.difficulty ? b : a), route);
  const closed = others.some(({ closure }) => isClosedOn(closure, today));

  return {
    closed: closed ? t('guide.takesClosed') : null,
    harder: hardest === route ? null : t('guide.takesHarder', { grade: hardest }),
  };
}
