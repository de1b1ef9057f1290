import { type CheckIn, knownDate } from '@cengia/core/checkins';
import { latestFirst } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import type { Route } from '@cengia/core/routes';
import {
  type BadgeCode,
  badgesReached,
  type ClimbedRoute,
  type Tally,
  tallyOf,
} from '@cengia/core/scores';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useMe, useRecords, useRecordsSoFar } from '@/src/hooks/sync/useRecords';

const NOTHING_CLIMBED: ReadonlyMap<string, number> = new Map();

const inLogbookOrder = oncePer((checkIns: CheckIn[]) =>
  checkIns.slice().sort(latestFirst((checkIn) => `${knownDate(checkIn)} ${checkIn.createdAt}`)),
);

const timesByRoute = oncePer((checkIns: CheckIn[]) => {
  const times = new Map<string, number>();
  for (const { routeId } of checkIns) times.set(routeId, (times.get(routeId) ?? 0) + 1);

  return times;
});

/** The member's check-ins, latest climb first. Those of no known date come last. */
export function useLogbook(): CheckIn[] | undefined {
  const checkIns = useRecords('checkIn');

  return checkIns && inLogbookOrder(checkIns);
}

/** How often the member has climbed each route. */
export function useTimesClimbed(): ReadonlyMap<string, number> {
  const checkIns = useRecordsSoFar('checkIn');

  return checkIns ? timesByRoute(checkIns) : NOTHING_CLIMBED;
}

interface Achievements {
  climbed: (Route & ClimbedRoute)[];
  tally: Tally;
  /** The badges that the server has granted, and those that unsent check-ins reach. */
  earned: BadgeCode[];
}

/** Statistics and badges, counted on the phone so that they are right with no signal too. */
export function useAchievements(): Achievements {
  const { byId } = useCatalogue();
  const timesClimbed = useTimesClimbed();
  const photos = useRecords('photo');
  const granted = useMe()?.badges;

  const climbed = [...timesClimbed].flatMap(([routeId, times]) => {
    const route = byId.get(routeId);

    return route ? [{ ...route, times }] : [];
  });

  const tally = tallyOf(climbed, photos?.filter(({ status }) => status === 'visible').length ?? 0);
  const earned = new Set([...(granted ?? []).map(({ code }) => code), ...badgesReached(tally)]);

  return { climbed, tally, earned: [...earned] };
}
