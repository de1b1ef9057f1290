import type { ParseKeys, TFunction } from 'i18next';

import { type Origin, originOf, ORIGINS } from '../guide';
import type { Route } from '../routes';
import type { NamedFact } from './routeFigures';

export const FACTS_OF_THE_PAGE: NamedFact[] = [
  'difficulty',
  'dayMin',
  'approachMin',
  'durationMin',
  'descentMin',
  'dayAscentM',
  'dayTop',
  'aspect',
  'parkingLat',
  'dayFrom',
  'lift',
  'approachLengthM',
  'approachAscentM',
  'lat',
  'startAltM',
  'exitAltM',
  'gainM',
  'lengthM',
  'altMinM',
  'altMaxM',
  'hut',
  'earlyExit',
  'wayDown',
  'dayTo',
  'dayTakes',
  'season',
  'features',
  'cautions',
];

/** The names of some facts, under each origin that any of them has. */
export function factsByOrigin(
  t: TFunction,
  route: Route,
  facts: NamedFact[],
): { origin: Origin; names: string }[] {
  return ORIGINS.map((origin) => {
    const found = facts.filter((fact) => originOf(route, fact) === origin);

    return { origin, names: [...new Set(found.map((fact) => t(`facts.${fact}`)))].join(', ') };
  }).filter(({ names }) => names !== '');
}

/** A route's other names and its sources, and which of its facts are model-labelled. */
export function sourcesText(t: TFunction, route: Route): string {
  const { addedByModerator, editedFacts, reported } = route;
  const modelLabelled = route.modelLabelled.filter((fact) => !reported.includes(fact));

  const sources = [
    route.osm.length > 0 && '© OpenStreetMap',
    route.sat && `© SAT ${route.sat}`,
    t('route.sources.openData'),
  ];

  // Latitude and longitude share one name, so the names are made distinct.
  function named(facts: string[]): string {
    const names = facts.map((fact) => t(`facts.${fact}` as ParseKeys, { defaultValue: fact }));

    return [...new Set(names)].join(', ');
  }

  const sentences = [
    route.altNames.length > 0 &&
      t('route.sources.alsoCalled', { names: route.altNames.join(', ') }),
    addedByModerator
      ? t('route.sources.added')
      : t('route.sources.from', { sources: sources.filter(Boolean).join(', ') }),
    route.sourceGrade && t('route.sources.grade', { grade: route.sourceGrade }),
    !addedByModerator && editedFacts && t('route.sources.edited', { facts: named(editedFacts) }),
    modelLabelled.length > 0 && t('route.sources.modelLabelled', { facts: named(modelLabelled) }),
    reported.length > 0 && t('route.sources.reported'),
  ];

  return sentences.filter(Boolean).join(' ');
}
