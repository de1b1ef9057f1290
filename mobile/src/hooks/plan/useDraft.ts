import { clockAt, dayAt } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import { type PlannedDay, timetableOf } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import { useState } from 'react';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { draftOf, planFromTyped, typedTimesOf } from '@/src/lib/plan/draft';
import { sayNotSaved } from '@/src/store/toasts';

/** What was last planned from a route's page, or else the guide's day. */
export function useLastPlanned(routeId: string): Omit<PlannedDay, 'date'> & { date?: string } {
  const [draft] = usePreference(draftOf(routeId));
  const [typed] = usePreference(typedTimesOf(routeId));

  return draft ?? { routeIds: [routeId], plan: planFromTyped(routeId, typed) };
}

/** The same, on a day that is still to come. Each change is kept on the phone. */
export function useDraft(route: Route): [PlannedDay, (day: PlannedDay) => void] {
  const { byId } = useCatalogue();
  const { date, ...planned } = useLastPlanned(route.id);
  const [, keep] = usePreference(draftOf(route.id));
  const [openedAt] = useState(() => Date.now());
  // The next change, or Save, can come before the last one is on the disk.
  const [changed, setChanged] = useState<PlannedDay>();

  function change(day: PlannedDay): void {
    setChanged(day);
    keep(day).catch(sayNotSaved);
  }

  if (changed) return [changed, change];

  const today = dayAt(route, openedAt);
  if (date && date >= today) return [{ ...planned, date }, change];

  const start = timetableOf({ ...planned, date: today }, byId)?.start ?? 0;
  const isTooLate = start < clockAt(route, openedAt);

  return [{ ...planned, date: isTooLate ? shiftDay(today, 1) : today }, change];
}
