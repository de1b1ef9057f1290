import { clockAt, dayAt } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import { type PlannedDay, timetableOf } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { draftOf, planFromTyped, typedTimesOf } from '@/src/lib/plan/draft';
import { showToast } from '@/src/store/toasts';

/** The day that is being planned from a route. Each change is kept on the phone. */
export function useDraft(route: Route): [PlannedDay, (day: PlannedDay) => void] {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  const [draft, keep] = usePreference(draftOf(route.id));
  const [typed] = usePreference(typedTimesOf(route.id));
  const [openedAt] = useState(() => Date.now());

  function change(day: PlannedDay): void {
    keep(day).catch(() => showToast(t('common.notSaved'), 'error'));
  }

  const today = dayAt(route, openedAt);
  if (draft && draft.date >= today) return [draft, change];

  const day = { routeIds: [route.id], plan: planFromTyped(route.id, typed), ...draft, date: today };
  const isTooLate = (timetableOf(day, byId)?.start ?? 0) < clockAt(route, openedAt);

  return [isTooLate ? { ...day, date: shiftDay(today, 1) } : day, change];
}
