import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import {
  correctionSchema,
  decisionSchema,
  newCorrectionSchema,
  OPEN_CORRECTIONS_MAX,
  waitingCorrectionSchema,
} from './schema';

export const correctionApi = {
  create: {
    method: 'POST',
    path: '/corrections',
    summary: `Suggest changes to a route. A member can have ${OPEN_CORRECTIONS_MAX} waiting.`,
    access: 'member',
    body: newCorrectionSchema,
    reply: correctionSchema,
  },
  withdraw: {
    method: 'DELETE',
    path: '/corrections/:id',
    summary: 'Withdraw a suggestion. What a moderator has already accepted stays in the route.',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  waiting: {
    method: 'GET',
    path: '/moderation/corrections',
    summary: 'The open suggestions, longest waiting first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(waitingCorrectionSchema),
  },
  decide: {
    method: 'PUT',
    path: '/moderation/corrections/:id',
    summary: 'Accept a suggestion into its route, or decline it. Its author is told.',
    access: 'moderator',
    params: idParams,
    body: decisionSchema,
    reply: correctionSchema,
  },
} as const satisfies Endpoints;
