import { coversTheDay } from '@cengia/core/guide';
import type { LineOffer } from '@cengia/core/lineOffers';
import type { LineDraft } from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';

import { useTrack } from '@/src/hooks/routes/useTrack';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useLineDraft } from '@/src/store/lineDraft';

/** The member's lines that no moderator has decided, unsent ones included. */
export function useOpenOffers(): LineOffer[] {
  return useRecords('lineOffer')?.filter(({ status }) => status === 'open') ?? [];
}

/** Whether a route lacks a line for the whole day. Without its line at hand, the server decides. */
export function useWantsLine(route: Route): boolean {
  const { data: track, isLoading } = useTrack(route);
  if (route.retired || isLoading) return false;

  return !route.gpxUrl || !track || !coversTheDay(track, route);
}

/** With no draft, the screen asks for a recording first. */
export function openLineOffer({ id }: Route, draft: LineDraft | null): void {
  useLineDraft.setState({ routeId: id, draft });
  router.push(`/route/${id}/offer-line`);
}
