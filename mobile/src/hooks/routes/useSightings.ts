import {
  type ConditionReport,
  firstRecentDay,
  hazardsIn,
  newestFirst,
  type Sighting,
} from '@cengia/core/conditions';

import { useLiveOrSaved } from '@/src/hooks/remote/useSavedPages';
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

  const climbs = checkIns.filter(({ imported }) => !imported);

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

/** Whoever reported them: a block must not hide a damaged cable. */
export function useHazards(routeId: string): ReturnType<typeof hazardsIn> {
  const { data } = useLiveOrSaved('conditions', routeId);

  return hazardsIn(useSightings(routeId, data && [...data.items, ...data.hazards]));
}
