import type { Page } from '@cengia/core/api';
import type { WaitingCorrection } from '@cengia/core/corrections';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { waitingPage } from '../../records/waiting';
import { corrections } from '../../tables/corrections';
import { presentRoute, requireRoute } from '../routes/queries';

const CORRECTIONS_A_PAGE = 20;

const queue = {
  table: corrections,
  isWaiting: eq(corrections.status, 'open'),
  pageSize: CORRECTIONS_A_PAGE,
};

export function waitingCorrections(
  ctx: Context,
  publicUrl: string,
  cursor?: string,
): Page<WaitingCorrection> {
  const { items, next } = waitingPage(ctx, queue, cursor);

  return {
    items: items.map((row) => ({
      ...row,
      route: presentRoute(requireRoute(ctx, row.routeId), publicUrl),
    })),
    next,
  };
}
