import { dayAt } from '@cengia/core/daylight';
import { type PlannedDay, timetableOf, USUAL_PLAN } from '@cengia/core/plan';
import { setOff } from '@cengia/core/underway';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { useKeepDay, useRunningDay } from '@/src/hooks/day/useRunningDay';
import { useLastPlanned } from '@/src/hooks/plan/useDraft';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { askToConfirm } from '@/src/store/confirmation';

interface Props {
  /** It starts now, whichever day it was planned for. */
  day: Omit<PlannedDay, 'date'>;
  /** The names of the others who are going. */
  partners?: string[];
  kind?: 'main' | 'plain';
  className?: string;
}

export function StartDayButton({ day, partners = [], ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  const running = useRunningDay();
  const keep = useKeepDay();

  const isRunning = String(running?.day.routeIds) === String(day.routeIds);

  function mayReplace(name: string): Promise<boolean> {
    return askToConfirm({
      title: t('day.replace.title'),
      message: t('day.replace.message', { name }),
      confirmLabel: t('day.replace.confirm'),
      destructive: true,
    });
  }

  async function start(): Promise<void> {
    const first = byId.get(String(day.routeIds[0]));
    const timetable = first && timetableOf({ ...day, date: dayAt(first, Date.now()) }, byId);
    if (!timetable) return;
    if (running && !(await mayReplace(running.timetable.routes[0].name))) return;

    const { routeIds, date, plan } = timetable;
    const checkInIds = routeIds.map(() => randomUUID());

    await keep(setOff({ routeIds, date, plan, partners, checkInIds }, Date.now()));
    router.navigate('/day');
  }

  return (
    <Button
      {...look}
      icon={Play}
      label={t(isRunning ? 'day.resume' : 'day.start')}
      onPress={isRunning ? () => router.navigate('/day') : start}
    />
  );
}

/** Starts one route, with the member's own times for it. A linked day starts from its plan. */
export function StartRouteButton({ routeId }: { routeId: string }): ReactNode {
  const { routeIds, plan } = useLastPlanned(routeId);
  const day = { routeIds: [routeId], plan: routeIds.length === 1 ? plan : USUAL_PLAN };

  return <StartDayButton className="flex-1 px-2" day={day} />;
}
