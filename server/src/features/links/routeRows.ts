import { recentHazards } from '@cengia/core/conditions';
import { otherFerratasOf } from '@cengia/core/guide';
import { linkPaths } from '@cengia/core/links';
import { isClosedOn, type Route } from '@cengia/core/routes';
import { closureText, dayWarnings, type RowFact, rowFacts } from '@cengia/core/wording';

import type { Context } from '../../context';
import { findRoute, presentRoute } from '../routes/queries';
import { romeDay } from '../scores/periods';
import type { Reader } from './reader';

interface Warning {
  /** `yearly` is a closure that is not in force today. */
  kind: 'alarm' | 'yearly' | 'harder';
  title: string;
  message?: string;
}

interface Row extends Pick<Route, 'name' | 'difficulty'> {
  path: string;
  place: string;
  facts: RowFact[];
  warnings: Warning[];
}

/** As phones have it, but for the host of its track's address, which no page shows. */
export function shownRoute(ctx: Context, id: string): Route | undefined {
  const row = findRoute(ctx, id);

  return row && presentRoute(row, '');
}

export function othersOfTheDay(ctx: Context, route: Route): Route[] {
  return otherFerratasOf(route, (id) => shownRoute(ctx, id));
}

/** A route's retirement, its closure and its recent hazards. */
export function warningsOf(ctx: Context, { t, format }: Reader, route: Route): Warning[] {
  const { retired, closure, hazards = [] } = route;
  const today = romeDay(ctx.now());
  const warnings: Warning[] = retired ? [{ kind: 'alarm', title: t('route.retired') }] : [];

  if (closure) {
    const kind = isClosedOn(closure, today) ? 'alarm' : 'yearly';

    warnings.push({ kind, ...closureText(t, format, closure) });
  }

  for (const { hazard, date } of recentHazards(hazards, today)) {
    const message = t('conditions.latest', { age: format.day(date) });

    warnings.push({ kind: 'alarm', title: t(`conditions.name.${hazard}`), message });
  }

  return warnings;
}

/** What to beware of in the other ferratas that its day takes. */
export function dayWarningsOf(ctx: Context, { t }: Reader, route: Route): Warning[] {
  const { closed, harder } = dayWarnings(t, route, othersOfTheDay(ctx, route), romeDay(ctx.now()));
  const warnings: Warning[] = [];

  if (closed) warnings.push({ kind: 'alarm', title: closed });
  if (harder) warnings.push({ kind: 'harder', title: harder });

  return warnings;
}

/** A route in brief, for `rows.eta`. */
export function rowOf(ctx: Context, reader: Reader, route: Route): Row {
  const inForce = warningsOf(ctx, reader, route).filter(({ kind }) => kind === 'alarm');

  return {
    name: route.name,
    difficulty: route.difficulty,
    path: linkPaths.route(route.id),
    place: route.massif ?? route.region,
    facts: rowFacts(reader.t, reader.format, route),
    warnings: [...inForce, ...dayWarningsOf(ctx, reader, route)],
  };
}
