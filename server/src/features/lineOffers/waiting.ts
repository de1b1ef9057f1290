import type { Page } from '@cengia/core/api';
import type { WaitingOffer } from '@cengia/core/lineOffers';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { waitingPage } from '../../records/waiting';
import { lineOffers } from '../../tables/lineOffers';
import { withRoutes } from '../routes/queries';

/** Each has its line, and a map of its own on the screen. */
const OFFERS_A_PAGE = 5;

const queue = {
  table: lineOffers,
  isWaiting: eq(lineOffers.status, 'open'),
  pageSize: OFFERS_A_PAGE,
};

export function waitingOffers(
  ctx: Context,
  publicUrl: string,
  cursor?: string,
): Page<WaitingOffer> {
  return withRoutes(ctx, waitingPage(ctx, queue, cursor), publicUrl);
}
