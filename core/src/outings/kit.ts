import { z } from 'zod';

import type { Timetable } from '../plan';
import type { Route } from '../routes';

const ALWAYS = [
  'helmet',
  'harness',
  'lanyard',
  'gloves',
  'layers',
  'provisions',
  'first_aid',
] as const;

const SOMETIMES = ['rest_sling', 'torch', 'glacier_gear', 'rope', 'money', 'hut_liner'] as const;

/** What one person has packed for an outing. Nobody else sees it. */
export const kitTickSchema = z.object({
  outingId: z.string(),
  item: z.enum([...ALWAYS, ...SOMETIMES]),
  packed: z.boolean(),
});
export type KitTick = z.infer<typeof kitTickSchema>;

type Reason = 'steep' | 'tunnel' | 'dark' | 'glacier' | 'abseil' | 'fee' | 'lift' | 'hut';

export interface KitEntry {
  item: KitTick['item'];
  /** Why this day needs it, unless every day does. */
  reason?: Reason;
}

/** From this grade on, arms tire. */
const STEEP_GRADE = 4;

function nearsDark({ daylight, start, end, plan }: Timetable): boolean {
  if (!daylight) return false;

  const startsEarly = start !== null && start < daylight.sunrise;

  return startsEarly || (end !== null && end + plan.marginMin > daylight.sunset);
}

/** The usual kit, and what the day's routes and times add to it. */
export function kitFor(timetable: Timetable): KitEntry[] {
  const { routes, alsoTakes, from, to } = timetable;
  const onAny = (test: (route: Route) => unknown): boolean => [...routes, ...alsoTakes].some(test);

  const needs: [KitEntry['item'], Reason, boolean][] = [
    ['rest_sling', 'steep', onAny(({ difficulty }) => difficulty >= STEEP_GRADE)],
    ['torch', 'tunnel', onAny(({ cautions }) => cautions.includes('tunnel'))],
    ['torch', 'dark', nearsDark(timetable)],
    ['glacier_gear', 'glacier', onAny(({ cautions }) => cautions.includes('glacier'))],
    ['rope', 'abseil', onAny(({ wayDown }) => wayDown?.how.includes('abseil'))],
    ['money', 'fee', onAny(({ cautions }) => cautions.includes('fee'))],
    ['money', 'lift', onAny(({ usesLift }) => usesLift)],
    ['hut_liner', 'hut', from.kind === 'hut' || to.kind === 'hut'],
  ];

  const extras = SOMETIMES.flatMap((item) => {
    const [, reason] = needs.find(([each, , applies]) => each === item && applies) ?? [];

    return reason ? { item, reason } : [];
  });

  return [...ALWAYS.map((item) => ({ item })), ...extras];
}
