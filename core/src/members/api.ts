import type { Endpoints } from '../api';
import { meChangesSchema, meSchema } from './schema';

export const meApi = {
  get: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member',
    access: 'member',
    reply: meSchema,
  },
  edit: {
    method: 'PUT',
    path: '/me',
    summary: 'Change the given fields of the signed-in member',
    access: 'member',
    body: meChangesSchema,
    reply: meSchema,
  },
} as const satisfies Endpoints;
