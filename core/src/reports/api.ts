import type { Endpoints } from '../api';
import { newReportSchema, reportSchema } from './schema';

export const reportApi = {
  create: {
    method: 'POST',
    path: '/reports',
    summary: "Report another member's photo, review or tip. Reporting it again changes nothing.",
    access: 'member',
    body: newReportSchema,
    reply: reportSchema,
  },
} as const satisfies Endpoints;
