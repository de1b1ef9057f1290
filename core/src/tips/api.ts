import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import { authorSchema } from '../members';
import { PUBLIC_POST_FIELDS } from '../posts';
import { newTipSchema, tipFormSchema, tipSchema } from './schema';

export const tipApi = {
  ofRoute: {
    method: 'GET',
    path: '/routes/:id/tips',
    summary: "A route's visible tips, newest first",
    access: 'public',
    params: idParams,
    query: pageQuery,
    reply: pageOf(tipSchema.pick(PUBLIC_POST_FIELDS).extend({ author: authorSchema })),
  },
  create: {
    method: 'POST',
    path: '/tips',
    summary: 'Post a tip about a route',
    access: 'member',
    body: newTipSchema,
    reply: tipSchema,
  },
  edit: {
    method: 'PUT',
    path: '/tips/:id',
    summary: "Change a tip's text",
    access: 'owner',
    params: idParams,
    body: tipFormSchema,
    reply: tipSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/tips/:id',
    summary: 'Delete a tip',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
