import type { Grade, Route } from '@cengia/core/routes';
import { hardestGradeOf, type Suggestion, suggestRoutes } from '@cengia/core/suggestions';

import { useAchievements, useLogbook, useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { useToday } from '@/src/hooks/time/useToday';

import { useCatalogue } from './useCatalogue';

const SUGGESTIONS_SHOWN = 3;

interface Suggestions {
  nearest: Suggestion[];
  hardestGrade: Grade;
  /** The latest climb, from which distances count. Null when they count from the phone. */
  origin: Route | null;
}

/** What the member could climb next, worked out on the phone. Null before their first climb. */
export function useSuggestions(): Suggestions | null {
  const { listed, byId } = useCatalogue();
  const position = useKnownPosition();
  const today = useToday();
  const timesClimbed = useTimesClimbed();
  const { climbed } = useAchievements();

  const latestId = useLogbook()?.[0]?.routeId;

  const hardestGrade = hardestGradeOf(climbed);
  const origin = position || !latestId ? null : (byId.get(latestId) ?? null);
  const from = position ?? origin;
  if (!from || !hardestGrade) return null;

  const experience = { hardestGrade, hasClimbed: (id: string) => timesClimbed.has(id) };
  const nearest = suggestRoutes(listed, experience, from, today).slice(0, SUGGESTIONS_SHOWN);

  return { nearest, hardestGrade, origin };
}
