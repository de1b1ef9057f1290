import { z } from 'zod';

import { instant } from '../fields';

export const REPORT_TARGETS = ['photo', 'review', 'tip'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ['open', 'hidden', 'dismissed'] as const;

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: instant,
});
