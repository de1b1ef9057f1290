import { routeUnderway } from '@cengia/core/underway';
import type { ReactNode } from 'react';

import { useRunningDay } from '@/src/hooks/day/useRunningDay';
import { useNow } from '@/src/hooks/time/useNow';

import { EmergencyCard } from './EmergencyCard';

export function EmergencyScreen(): ReactNode {
  const running = useRunningDay();
  const now = useNow();

  return (
    <EmergencyCard
      dayRoute={running ? routeUnderway(running.day, running.timetable, now) : undefined}
    />
  );
}
