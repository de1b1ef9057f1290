import type { Page } from '@cengia/core/api';
import type { WaitingCorrection } from '@cengia/core/corrections';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { waitingPage } from '../../records/waiting';
import { corrections } from '../../tables/corrections';
import { withRoutes } from '../routes/queries';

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
  return withRoutes(ctx, waitingPage(ctx, queue, cursor), publicUrl);
}
