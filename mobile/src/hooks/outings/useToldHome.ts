import { instantAt } from '@cengia/core/daylight';
import { HOUR_MS } from '@cengia/core/days';
import type { HomeTimes, Outing } from '@cengia/core/outings';
import type { PlannedDay, Timetable } from '@cengia/core/plan';
import { z } from 'zod';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useNow } from '@/src/hooks/time/useNow';
import { carriedKey, type Preference } from '@/src/lib/db/preferences';

import { useOutings } from './useOutings';

const KEPT_MS = 2 * 24 * HOUR_MS;

const toldSchema = z.object({ backAt: z.number(), alarmAt: z.number() });

/** The two instants that the member last confirmed for someone at home. */
type Told = z.infer<typeof toldSchema>;

type Day = Pick<PlannedDay, 'routeIds' | 'date'>;

const toldHome: Preference<Record<string, Told>> = {
  key: carriedKey('toldHome'),
  scope: 'member',
  schema: z.record(z.string(), toldSchema),
  initial: {},
};

/** So a day that is started from its route knows what was told from its plan or its outing. */
function keyOf({ date, routeIds }: Day): string {
  return `${date}/${routeIds[0]}`;
}

export function useToldHome(day: Day): Told | undefined {
  return usePreference(toldHome)[0][keyOf(day)];
}

/** What home still goes by, after an outing was cancelled, or moved with no new word to them. */
export function useOutdatedTold(outing: Outing): Told | undefined {
  const [all] = usePreference(toldHome);
  const outings = useOutings();
  const now = useNow();
  if (!outings || (!outing.cancelled && all[keyOf(outing)])) return undefined;

  const stillOn = outings.filter(({ cancelled }) => !cancelled).map(keyOf);
  const onAnyDay = keyOf({ ...outing, date: '' });

  return Object.entries(all).find(
    ([key, { alarmAt }]) => key.endsWith(onAnyDay) && !stillOn.includes(key) && alarmAt > now,
  )?.[1];
}

export function useKeepTold(): (day: Timetable, times: HomeTimes) => Promise<void> {
  const [all, setAll] = usePreference(toldHome);

  return (day, { back, alarm }) => {
    const at = (time: number): number => instantAt(day.routes[0], day.date, time);
    const told = { backAt: at(back), alarmAt: at(alarm) };
    const recent = Object.entries(all).filter(([, { alarmAt }]) => alarmAt > Date.now() - KEPT_MS);

    return setAll({ ...Object.fromEntries(recent), [keyOf(day)]: told });
  };
}
