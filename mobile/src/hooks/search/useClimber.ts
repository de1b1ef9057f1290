import type { Climber } from '@cengia/core/ideas';
import { hardestGradeOf } from '@cengia/core/suggestions';

import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useToday } from '@/src/hooks/time/useToday';
import { useFinder } from '@/src/store/finder';

/** The day that the filters ask about: the chosen one until it has passed, and otherwise today. */
export function useFinderDay(): string {
  const today = useToday();
  const chosen = useFinder(({ day }) => day);

  return chosen !== null && chosen > today ? chosen : today;
}

/** Whom filters and ideas judge routes for, and on what day. */
export function useClimber(): Climber {
  const { byId } = useCatalogue();
  const timesClimbed = useTimesClimbed();
  const day = useFinderDay();

  return {
    day,
    byId,
    hasClimbed: (routeId) => timesClimbed.has(routeId),
    hardestGrade: hardestGradeOf([...timesClimbed.keys()].flatMap((id) => byId.get(id) ?? [])),
  };
}
