import { instantAt } from '@cengia/core/daylight';
import type { HomeTimes } from '@cengia/core/outings';
import type { PlannedDay, Timetable } from '@cengia/core/plan';
import { z } from 'zod';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { carriedKey, type Preference } from '@/src/lib/db/preferences';

const KEPT_MS = 2 * 24 * 3_600_000;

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

export function useKeepTold(): (day: Timetable, times: HomeTimes) => Promise<void> {
  const [all, setAll] = usePreference(toldHome);

  return (day, { back, alarm }) => {
    const at = (time: number): number => instantAt(day.routes[0], day.date, time);
    const told = { backAt: at(back), alarmAt: at(alarm) };
    const recent = Object.entries(all).filter(([, { alarmAt }]) => alarmAt > Date.now() - KEPT_MS);

    return setAll({ ...Object.fromEntries(recent), [keyOf(day)]: told });
  };
}
