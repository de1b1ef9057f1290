import {
  type Closure,
  type Grade,
  inLeapYear,
  parkingOf,
  type Route,
  type RouteFeature,
} from '@cengia/core/routes';

import type { Format } from '@/src/lib/i18n/format';

/** The form's sections, and the fields in each. */
export const TOPICS = {
  place: ['name', 'altNames', 'position', 'region', 'country', 'massif', 'municipality'],
  figures: ['durationMin', 'gainM', 'lengthM', 'altMinM', 'altMaxM', 'difficulty', 'features'],
  access: ['parking', 'trailhead', 'trails', 'startsAt', 'endsAt', 'hut', 'access'],
  closure: ['closure'],
} as const;
export type Topic = keyof typeof TOPICS;

/** Whether the form's errors, or its changed fields, name one of the topic's. */
export function touches(topic: Topic, fields: object): boolean {
  return TOPICS[topic].some((name) => name in fields);
}

export const CLOSURE_KINDS = ['none', 'lasting', 'yearly'] as const;

export interface ClosureValues {
  kind: (typeof CLOSURE_KINDS)[number];
  reason: string;
  from: string;
  until: string;
  /** Renews the date of a closure that is otherwise unchanged. */
  checkedToday: boolean;
}

export type TypedFact = Exclude<
  (typeof TOPICS)[Topic][number],
  'difficulty' | 'features' | 'closure'
>;

/** What the form holds: text as it was typed, and what was chosen. */
export interface RouteFormValues extends Record<TypedFact | 'note', string | null> {
  difficulty: Grade | null;
  features: RouteFeature[];
  closure: ClosureValues;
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
export function formValues(format: Format, route: Partial<Route> = {}): RouteFormValues {
  const { lat, lng } = route;
  const parking = parkingOf(route);

  return {
    name: route.name ?? '',
    altNames: route.altNames?.join(', ') ?? '',
    position: lat === undefined || lng === undefined ? '' : format.coordinates({ lat, lng }),
    region: route.region ?? '',
    country: route.country ?? '',
    massif: route.massif ?? '',
    municipality: route.municipality ?? '',
    durationMin: route.durationMin ? format.minutes(route.durationMin) : '',
    gainM: String(route.gainM ?? ''),
    lengthM: String(route.lengthM ?? ''),
    altMinM: String(route.altMinM ?? ''),
    altMaxM: String(route.altMaxM ?? ''),
    difficulty: route.difficulty ?? null,
    features: route.features ?? [],
    parking: parking ? format.coordinates(parking) : '',
    trailhead: route.trailhead ?? '',
    trails: route.trails?.join(', ') ?? '',
    startsAt: route.startsAt ?? '',
    endsAt: route.endsAt ?? '',
    hut: route.hut ?? '',
    access: route.access ?? '',
    closure: closureValues(format, route.closure),
    note: '',
  };
}
