import { type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import { activitySchema, profileSchema } from './schema';

export const profileApi = {
  get: {
    method: 'GET',
    path: '/users/:id',
    summary: "A member's reputation, statistics and badges",
    access: 'public',
    params: idParams,
    reply: profileSchema,
  },
  activity: {
    method: 'GET',
    path: '/users/:id/activity',
    summary: "A member's check-ins, reviews, tips, photos and badges, latest first",
    access: 'public',
    params: idParams,
    query: pageQuery,
    reply: pageOf(activitySchema),
  },
} as const satisfies Endpoints;
