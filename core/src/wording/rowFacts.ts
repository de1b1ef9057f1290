import type { TFunction } from 'i18next';

import { type RouteFacts, timeOnRoute } from '../routes';
import type { Format } from './format';

export interface RowFact {
  kind: 'time' | 'ascent' | 'aspect' | 'lift';
  text: string;
}

/** The day's time, or else the ferrata's under its own name. */
function timeText(t: TFunction, format: Format, route: RouteFacts): string | null {
  const { dayMin: minutes, estimated } = route;

  if (minutes !== null) {
    const time = format.timeOnRoute({ minutes, estimated: estimated.includes('dayMin') });

    return t('guide.dayShort', { time });
  }

  const onRoute = timeOnRoute(route);

  return onRoute && t('guide.cableShort', { time: format.timeOnRoute(onRoute) });
}

/** The figures that a route's row leads with. Those that are not known are left out. */
export function rowFacts(t: TFunction, format: Format, route: RouteFacts): RowFact[] {
  const { dayMin, aspect, usesLift, estimated } = route;
  const time = timeText(t, format, route);

  // The ascent is of the same stretch as the time beside it.
  const ascent = dayMin === null ? 'gainM' : 'dayAscentM';
  const ascentM = route[ascent];

  const marked = (fact: string, value: string): string =>
    format.marked(value, estimated.includes(fact));

  const facts: RowFact[] = [];
  if (time) facts.push({ kind: 'time', text: time });
  if (ascentM !== null)
    facts.push({ kind: 'ascent', text: marked(ascent, format.metres(ascentM)) });
  if (aspect) facts.push({ kind: 'aspect', text: marked('aspect', t(`guide.aspect.${aspect}`)) });
  if (usesLift) facts.push({ kind: 'lift', text: t('guide.byLift') });

  return facts;
}
