import { z } from 'zod';

import { instant, recordId, text } from '../fields';

export const REPORT_TARGETS = ['photo', 'review', 'tip', 'conditions', 'profile', 'list'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ['open', 'hidden', 'dismissed'] as const;

/** The reasons that the app offers and translates. The API takes any text. */
export const REPORT_REASONS = ['spam', 'offensive', 'dangerous', 'off_topic', 'privacy'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** So many members' open reports hide an item until a moderator has looked at it. */
export const REPORTS_TO_HIDE = 3;

/** Of one member. */
export const REPORTS_PER_DAY = 30;

/** What a report is about. Conditions have the id of their check-in or of their own report. */
export const targetKeySchema = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string().max(100),
});
export type TargetKey = z.infer<typeof targetKeySchema>;

export const reportSchema = targetKeySchema.extend({
  id: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: instant,
});
export type Report = z.infer<typeof reportSchema>;

export const newReportSchema = targetKeySchema.extend({ id: recordId, reason: text(1, 300) });
export type NewReport = z.infer<typeof newReportSchema>;
