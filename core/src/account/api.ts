import { doneSchema, type Endpoints } from '../api';

export const accountApi = {
  remove: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the signed-in member with all that they posted, and revoke every session',
    access: 'member',
    reply: doneSchema,
  },
} as const satisfies Endpoints;

/** The code of the 401 that answers a deleted account's token. */
export const ACCOUNT_DELETED = 'account_deleted';
