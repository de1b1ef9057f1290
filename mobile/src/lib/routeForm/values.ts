import type { Spot } from '@cengia/core/distance';
import {
  type Closure,
  type EditableFacts,
  exitOf,
  type Grade,
  inLeapYear,
  NOTHING_RECORDED,
  parkingOf,
  type Route,
} from '@cengia/core/routes';
import type { Format } from '@cengia/core/wording';

export const CLOSURE_KINDS = ['none', 'lasting', 'yearly'] as const;

export interface ClosureValues {
  kind: (typeof CLOSURE_KINDS)[number];
  reason: string;
  from: string;
  until: string;
  /** Renews the date of a closure that is otherwise unchanged. */
  checkedToday: boolean;
}

const IN_WORDS = [
  'name',
  'region',
  'country',
  'massif',
  'municipality',
  'parkingName',
  'lift',
  'trailhead',
  'startsAt',
  'endsAt',
  'hut',
  'dayTo',
  'access',
] as const;
const IN_METRES = [
  'gainM',
  'lengthM',
  'altMinM',
  'altMaxM',
  'startAltM',
  'exitAltM',
  'dayAscentM',
  'approachAscentM',
  'approachLengthM',
] as const;
const IN_MINUTES = ['approachMin', 'durationMin', 'descentMin', 'dayMin'] as const;
const LISTED = ['altNames', 'trails'] as const;
const CHOSEN = [
  'features',
  'startKnown',
  'aspect',
  'usesLift',
  'earlyExit',
  'cautions',
  'dayTakes',
] as const;

export type FactInWords = (typeof IN_WORDS | typeof LISTED)[number];
export type FactInMetres = (typeof IN_METRES)[number];
export type FactInMinutes = (typeof IN_MINUTES)[number];
export type SpotName = 'position' | 'parking' | 'exit';

type Typed = Record<FactInWords | FactInMetres | FactInMinutes | SpotName | 'note', string | null>;
type Chosen = Pick<EditableFacts, (typeof CHOSEN)[number]>;

interface NamedHeight {
  name: string | null;
  altM: string;
}

/** What the form holds: text as it was typed, and what was chosen. */
export interface RouteFormValues extends Typed, Chosen {
  difficulty: Grade | null;
  dayFrom: NamedHeight & { kind: NonNullable<EditableFacts['dayFrom']>['kind'] | null };
  dayTop: NamedHeight;
  wayDown: { how: NonNullable<Route['wayDown']>['how']; via: string; trails: string };
  season: { from: number | null; until: number | null };
  closure: ClosureValues;
}

/** A route without its guesses. The form starts from this, so typing an estimate confirms it. */
export function statedFacts<Facts extends Partial<Route>>(route: Facts): Facts {
  const guesses = [...(route.estimated ?? [])];
  if (route.dayFrom?.kind === 'nearest_parking') guesses.push('dayFrom');

  return { ...route, ...Object.fromEntries(guesses.map((name) => [name, null])) };
}

function each<Name extends string>(
  names: readonly Name[],
  write: (name: Name) => string,
): Record<Name, string> {
  return Object.fromEntries(names.map((name) => [name, write(name)])) as Record<Name, string>;
}

function namedHeight(place: { name: string | null; altM: number | null } | null): NamedHeight {
  return { name: place?.name ?? '', altM: String(place?.altM ?? '') };
}

function closureValues(format: Format, closure?: Closure | null): ClosureValues {
  const day = (of?: string): string => (of ? format.day(inLeapYear(of), 'dayAndMonth') : '');
  const kind = closure?.from ? 'yearly' : 'lasting';

  return {
    kind: closure ? kind : 'none',
    reason: closure?.reason ?? '',
    from: day(closure?.from),
    until: day(closure?.until),
    checkedToday: false,
  };
}

/** A route as the form first shows it. With no route, the form is blank. */
export function formValues(format: Format, opened: Partial<Route> = {}): RouteFormValues {
  const route = statedFacts({ ...NOTHING_RECORDED, ...opened });
  const { lat, lng, dayFrom, wayDown } = route;

  const spot = (at: Spot | null): string => (at ? format.coordinates(at) : '');
  const time = (minutes: number | null): string => (minutes ? format.minutes(minutes) : '');

  return {
    ...each(IN_WORDS, (name) => route[name] ?? ''),
    ...each(IN_METRES, (name) => String(route[name] ?? '')),
    ...each(IN_MINUTES, (name) => time(route[name])),
    ...each(LISTED, (name) => route[name].join(', ')),
    ...(Object.fromEntries(CHOSEN.map((name) => [name, route[name]])) as Chosen),
    position: spot(lat === undefined || lng === undefined ? null : { lat, lng }),
    parking: spot(parkingOf(route)),
    exit: spot(exitOf(route)),
    difficulty: route.difficulty ?? null,
    dayFrom: {
      kind: dayFrom && dayFrom.kind !== 'nearest_parking' ? dayFrom.kind : null,
      ...namedHeight(dayFrom),
    },
    dayTop: namedHeight(route.dayTop),
    wayDown: {
      how: wayDown?.how ?? [],
      via: wayDown?.via.join(', ') ?? '',
      trails: wayDown?.trails.join(', ') ?? '',
    },
    season: route.season ?? { from: null, until: null },
    closure: closureValues(format, route.closure),
    note: '',
  };
}
