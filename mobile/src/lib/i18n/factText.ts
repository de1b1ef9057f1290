import { type EditableFacts, parkingOf, type RouteValues } from '@cengia/core/routes';
import { metresBetween } from '@cengia/core/search';
import { closureText } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

import type { Format } from './format';

type FactName = keyof EditableFacts;

/** With its distance, since nobody can judge bare coordinates. */
function parkingText(t: TFunction, format: Format, facts: EditableFacts): string | null {
  const parking = parkingOf(facts);
  if (!parking) return null;

  const distance = format.distance(metresBetween(facts, parking));

  return `${format.coordinates(parking)}\n${t('corrections.fromRoute', { distance })}`;
}

/** One fact in words, or nothing if it is not recorded. */
function factText(
  t: TFunction,
  format: Format,
  facts: EditableFacts,
  name: FactName,
): string | null {
  const { durationMin, closure } = facts;

  switch (name) {
    case 'lat':
    case 'lng':
      return format.coordinates(facts);
    case 'parkingLat':
    case 'parkingLng':
      return parkingText(t, format, facts);
    case 'difficulty':
      return `K${facts.difficulty}`;
    case 'durationMin':
      return durationMin === null ? null : format.minutes(durationMin);
    case 'features':
      return facts.features.map((feature) => t(`route.feature.${feature}`)).join(', ');
    case 'closure':
      return closure && Object.values(closureText(t, format, closure)).join('\n');
    case 'altNames':
    case 'trails':
      return facts[name].join(', ');
    default: {
      const value = facts[name];

      return typeof value === 'number' ? format.metres(value) : value;
    }
  }
}

export interface ChangeText {
  label: string;
  before: string;
  after: string;
}

function retirementText(t: TFunction, retired: boolean): ChangeText {
  const standing = (isRetired: boolean): string =>
    t(isRetired ? 'routeEditor.standing.retired' : 'routeEditor.standing.listed');

  return {
    label: t('routeEditor.catalogue'),
    before: standing(!retired),
    after: standing(retired),
  };
}

/** Each changed fact as it is and as it would be. The two halves of a position make one. */
export function changeTexts(
  t: TFunction,
  format: Format,
  route: EditableFacts,
  { retired, ...changes }: RouteValues,
): ChangeText[] {
  const texts = (Object.keys(changes) as FactName[]).map((name) => ({
    label: t(`facts.${name}`),
    before: factText(t, format, route, name) || t('common.notRecorded'),
    after:
      factText(t, format, { ...route, ...changes }, name) ||
      t(name === 'closure' ? 'routeForm.closure.lifted' : 'common.notRecorded'),
  }));
  if (retired !== undefined) texts.push(retirementText(t, retired));

  return [...new Map(texts.map((text) => [text.label, text])).values()];
}
