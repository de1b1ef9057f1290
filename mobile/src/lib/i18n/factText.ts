import { metresBetween, type Spot } from '@cengia/core/distance';
import {
  type EditableFacts,
  exitOf,
  parkingOf,
  type Route,
  type RouteValues,
} from '@cengia/core/routes';
import type { Format } from '@cengia/core/wording';
import { closureText } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

type FactName = keyof EditableFacts;

/** What it takes to put facts into words. */
export interface Wording {
  t: TFunction;
  format: Format;
  routeName: (id: string) => string;
}

type Writer<Value> = (value: Value, wording: Wording, facts: EditableFacts) => string;

type Writers = { [Name in FactName]?: Writer<NonNullable<EditableFacts[Name]>> };

function listed(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** With its distance, since nobody can judge bare coordinates. */
function awayText(spot: Spot | null, { t, format }: Wording, route: Spot): string {
  if (!spot) return '';

  const distance = format.distance(metresBetween(route, spot));

  return `${format.coordinates(spot)}\n${t('corrections.fromRoute', { distance })}`;
}

const position: Writer<number> = (_, { format }, facts) => format.coordinates(facts);
const parking: Writer<number> = (_, words, facts) => awayText(parkingOf(facts), words, facts);
const exit: Writer<number> = (_, words, facts) => awayText(exitOf(facts), words, facts);
const time: Writer<number> = (minutes, { format }) => format.minutes(minutes);

/** Any other fact is plain text, a list of it, metres, or yes or no. */
const WRITERS: Writers = {
  lat: position,
  lng: position,
  parkingLat: parking,
  parkingLng: parking,
  exitLat: exit,
  exitLng: exit,
  approachMin: time,
  durationMin: time,
  descentMin: time,
  dayMin: time,
  difficulty: (grade) => `K${grade}`,
  features: (all, { t }) => listed(...all.map((feature) => t(`route.feature.${feature}`))),
  cautions: (all, { t }) => listed(...all.map((caution) => t(`guide.caution.${caution}`))),
  closure: (closure, { t, format }) => Object.values(closureText(t, format, closure)).join('\n'),
  aspect: (aspect, { t }) => t(`guide.aspect.${aspect}`),
  season: ({ from, until }, { format }) => `${format.month(from)}–${format.month(until)}`,
  dayTakes: (ids, { routeName }) => listed(...ids.map(routeName)),
  dayTop: ({ name, altM }, { format }) => listed(name, format.metres(altM)),
  dayFrom: ({ kind, name, altM }, { t, format }) =>
    listed(
      t(kind === 'nearest_parking' ? 'pinMap.nearest' : `routeForm.dayFrom.${kind}`),
      name,
      altM !== null && format.metres(altM),
    ),
  wayDown: ({ how, via, trails }, { t }) =>
    listed(...how.map((way) => t(`directions.how.${way}`)), ...via, ...trails),
};

/** One fact in words, or nothing if it is not recorded. */
function factText<Name extends FactName>(
  wording: Wording,
  facts: EditableFacts,
  name: Name,
): string {
  const value = facts[name];
  const write = WRITERS[name];

  if (value === null) return '';
  if (write) return write(value, wording, facts);
  if (typeof value === 'number') return wording.format.metres(value);
  if (typeof value === 'boolean') return wording.t(value ? 'routeForm.yes' : 'routeForm.no');

  return [value].flat().join(', ');
}

/** Those of some facts that are recorded, in one line. */
export function factsText(wording: Wording, route: Route, names: readonly FactName[]): string {
  const texts = names.flatMap((name) => {
    const [text] = factText(wording, route, name).split('\n');

    return text ? wording.format.marked(text, route.estimated.includes(name)) : [];
  });

  return [...new Set(texts)].join(' · ').replace(/^./, (first) => first.toUpperCase());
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
  wording: Wording,
  route: EditableFacts,
  { retired, ...changes }: RouteValues,
  estimated: string[] = [],
  estimatedAfter: string[] = [],
): ChangeText[] {
  const { t, format } = wording;

  const texts = (Object.keys(changes) as FactName[]).map((name) => ({
    label: t(`facts.${name}`),
    before:
      format.marked(factText(wording, route, name), estimated.includes(name)) ||
      t(name === 'closure' ? 'routeForm.closure.none' : 'common.notRecorded'),
    after:
      format.marked(
        factText(wording, { ...route, ...changes }, name),
        estimatedAfter.includes(name),
      ) || t(name === 'closure' ? 'routeForm.closure.lifted' : 'common.notRecorded'),
  }));
  if (retired !== undefined) texts.push(retirementText(t, retired));

  return [...new Map(texts.map((text) => [text.label, text])).values()];
}
