import { isPublic } from '@cengia/core/checkins';
import {
  type ConditionReport,
  firstRecentDay,
  hazardsIn,
  newestFirst,
  recentHazards,
  type Sighting,
} from '@cengia/core/conditions';
import type { Route, SeenHazard } from '@cengia/core/routes';

import { useMe, useRecords } from '@/src/hooks/sync/useRecords';
import { useToday } from '@/src/hooks/time/useToday';

/** The member's own come from the phone, so that they show with no signal and before they are sent. */
function useOwnSightings(routeId: string): Sighting[] | undefined {
  const author = useMe();
  const checkIns = useRecords('checkIn');
  const reports = useRecords('conditionReport');
  if (!author || !checkIns || !reports) return undefined;

  const from = (source: Sighting['source'], records: ConditionReport[]): Sighting[] =>
    records
      .filter((record) => record.routeId === routeId && record.conditions.length > 0)
      .map((record) => ({ ...record, source, author }));

  const climbs = checkIns.filter(isPublic);

  return [...from('checkIn', climbs), ...from('conditionReport', reports)];
}

/** A route's recent conditions, newest first: the member's own among those that are published. */
export function useSightings(routeId: string, published: Sighting[] = []): Sighting[] {
  const me = useMe();
  const own = useOwnSightings(routeId);
  const since = firstRecentDay(useToday());

  const others = published.filter(({ author }) => author.id !== me?.id);
  const all = own ? [...own, ...others] : published;

  return all.filter(({ date }) => date >= since).sort(newestFirst);
}

/** Those on the route's record, and the member's own, which may not have reached it yet. */
export function useHazards({ id, hazards = [] }: Route): SeenHazard[] {
  const hiddenIds = new Set(useRecords('hiddenSighting')?.map((hidden) => hidden.id));
  const own = useOwnSightings(id)?.filter((sighting) => !hiddenIds.has(sighting.id));

  return recentHazards([...hazards, ...hazardsIn(own ?? [])], useToday());
}
