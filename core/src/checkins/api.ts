import { doneSchema, type Endpoints } from '../api';
import { idParams } from '../fields';
import { checkInChangesSchema, checkInSchema, newCheckInSchema } from './schema';

export const checkInApi = {
  create: {
    method: 'POST',
    path: '/checkins',
    summary:
      'Log a climb. An undated import of a route that is already logged returns that check-in.',
    access: 'member',
    body: newCheckInSchema,
    reply: checkInSchema,
  },
  edit: {
    method: 'PUT',
    path: '/checkins/:id',
    summary: 'Change the given fields of a check-in',
    access: 'owner',
    params: idParams,
    body: checkInChangesSchema,
    reply: checkInSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/checkins/:id',
    summary: 'Delete a check-in. Its photos stay in the gallery.',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
