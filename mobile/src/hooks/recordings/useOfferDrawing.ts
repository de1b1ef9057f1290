import { stretchesOf } from '@cengia/core/guide';
import { segmentOf, type WaitingOffer } from '@cengia/core/lineOffers';

import { useRouteDrawing } from '@/src/hooks/map/useRouteDrawing';
import type { MapLine } from '@/src/lib/services/map';

/** An offered line, over its route's places and, in grey, the line that it would replace. */
export function useOfferDrawing({ line, route }: WaitingOffer): ReturnType<typeof useRouteDrawing> {
  const { pins, lines } = useRouteDrawing(route);
  const present = lines.map(({ points }): MapLine => ({ kind: 'unused', points }));

  return { pins, lines: [...present, ...stretchesOf(segmentOf(line))] };
}
