import { z } from 'zod';

import { type Endpoints, pageQuery } from '../api';
import { PERIODS, rankedDay, rankingSchema, SUBJECT_TYPES } from './schema';

export const rankingApi = {
  list: {
    method: 'GET',
    path: '/rankings',
    summary: 'The most climbed routes or the most active members, now or in the period of `day`',
    access: 'public',
    query: pageQuery.extend({
      period: z.enum(PERIODS).default('week'),
      type: z.enum(SUBJECT_TYPES).default('route'),
      day: rankedDay.optional(),
    }),
    reply: rankingSchema,
  },
} as const satisfies Endpoints;
