import type { TFunction } from 'i18next';

import { originOf, topOf } from '../guide';
import { type Route, timeOnRoute } from '../routes';
import type { Format } from './format';
import type { facts } from './text/facts';

export type NamedFact = keyof (typeof facts)['en'];

export interface RouteFigure {
  /** The facts that it is made of. */
  facts: NamedFact[];
  label: string;
  value: string;
  unit?: string;
  estimated: boolean;
}

type Draft = Omit<RouteFigure, 'estimated'> | false | null;

function known(route: Route, drafts: Draft[]): RouteFigure[] {
  return drafts.flatMap((draft) =>
    draft
      ? { ...draft, estimated: draft.facts.some((fact) => originOf(route, fact) === 'estimated') }
      : [],
  );
}

function metres(format: Format, fact: NamedFact, label: string, value: number | null): Draft {
  return value !== null && { facts: [fact], label, value: format.number(value), unit: 'm' };
}

function minutes(format: Format, fact: NamedFact, label: string, value: number | null): Draft {
  return value !== null && { facts: [fact], label, value: format.minutes(value) };
}

function onRoute(t: TFunction, format: Format, route: Route): Draft {
  return minutes(format, 'durationMin', t('route.onRoute'), timeOnRoute(route)?.minutes ?? null);
}

/** What is known of the whole day. The ferrata's own figure stands in, under its own name. */
export function dayFigures(t: TFunction, format: Format, route: Route): RouteFigure[] {
  const { dayMin, dayAscentM, gainM, aspect } = route;
  const top = topOf(route);

  return known(route, [
    minutes(format, 'dayMin', t('guide.day'), dayMin) || onRoute(t, format, route),
    metres(format, 'dayAscentM', t('guide.ascent'), dayAscentM) ||
      metres(format, 'gainM', t('route.gain'), gainM),
    top && metres(format, top.fact, t('route.top'), top.altM),
    aspect && { facts: ['aspect'], label: t('guide.faces'), value: t(`guide.aspect.${aspect}`) },
  ]);
}

/** The range, or the one end of it that is known under that end's own name. */
function altitude(t: TFunction, format: Format, { altMinM, altMaxM }: Route): Draft {
  if (altMinM === null) return metres(format, 'altMaxM', t('facts.altMaxM'), altMaxM);
  if (altMaxM === null) return metres(format, 'altMinM', t('facts.altMinM'), altMinM);

  const value = `${format.number(altMinM)}–${format.number(altMaxM)}`;

  return { facts: ['altMinM', 'altMaxM'], label: t('route.altitude'), value, unit: 'm' };
}

/** What is known of the ferrata alone. */
export function ferrataFigures(t: TFunction, format: Format, route: Route): RouteFigure[] {
  return known(route, [
    onRoute(t, format, route),
    metres(format, 'gainM', t('route.gain'), route.gainM),
    altitude(t, format, route),
  ]);
}
