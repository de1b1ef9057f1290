import type { Endpoints } from '../api';
import { newReportSchema, reportSchema } from './schema';

export const reportApi = {
  create: {
    method: 'POST',
    path: '/reports',
    summary:
      'Report something that another member has made public. Doing so again changes nothing.',
    access: 'member',
    body: newReportSchema,
    reply: reportSchema,
  },
} as const satisfies Endpoints;
