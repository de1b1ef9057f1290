import { type Timetable, timetableOf } from '@cengia/core/plan';
import { type RunningDay, runningDaySchema } from '@cengia/core/underway';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { carriedKey, type Preference } from '@/src/lib/db/preferences';
import { sayNotSaved } from '@/src/store/toasts';

const runningDay: Preference<RunningDay | null> = {
  key: carriedKey('runningDay'),
  scope: 'member',
  schema: runningDaySchema,
  initial: null,
};

export interface Underway {
  day: RunningDay;
  timetable: Timetable;
}

/** The one day that is under way, or that waits for its check-ins. */
export function useRunningDay(): Underway | null {
  const [day] = usePreference(runningDay);
  const { byId } = useCatalogue();
  const timetable = day && timetableOf(day, byId);

  return day && timetable && { day, timetable };
}

/** A change shows only once it is on the disk. Null ends the day. */
export function useKeepDay(): (day: RunningDay | null) => Promise<void> {
  const [, keep] = usePreference(runningDay);

  return (day) => keep(day).catch(sayNotSaved);
}
