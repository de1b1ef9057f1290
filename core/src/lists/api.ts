import { z } from 'zod';

import { doneSchema, type Endpoints } from '../api';
import { idParams, routeId } from '../fields';
import {
  groupNoteFormSchema,
  listEditSchema,
  listItemFormSchema,
  listItemOrderSchema,
  listItemSchema,
  listOrderSchema,
  listSchema,
  listWithItemsSchema,
  newListItemSchema,
  newListSchema,
} from './schema';

export const listApi = {
  create: {
    method: 'POST',
    path: '/lists',
    summary: 'Make a private list',
    access: 'member',
    body: newListSchema.extend({
      groupId: z.null("A group's one list is made with the group, and has its id").optional(),
    }),
    reply: listSchema,
  },
  get: {
    method: 'GET',
    path: '/lists/:id',
    summary:
      'A list with its items in order. Others than its keepers read it only while it is shared, and as `id~linkKey` if it has a `linkKey`.',
    access: 'public',
    params: idParams,
    reply: listWithItemsSchema,
  },
  edit: {
    method: 'PUT',
    path: '/lists/:id',
    summary: "Change the given fields of a list. Of a group's list, only the note.",
    access: 'owner',
    params: idParams,
    body: listEditSchema,
    reply: listSchema,
  },
  reorder: {
    method: 'PUT',
    path: '/lists/order',
    summary: "Put the member's lists in this order. It adds and removes none.",
    access: 'member',
    body: listOrderSchema,
    reply: doneSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/lists/:id',
    summary: 'Delete a list with its items',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;

const itemParams = idParams.extend({ routeId });

export const listItemApi = {
  add: {
    method: 'POST',
    path: '/lists/:id/items',
    summary: 'Add a route to a list. One that is already there stays as it is.',
    access: 'owner',
    params: idParams,
    body: newListItemSchema,
    reply: listItemSchema,
  },
  edit: {
    method: 'PUT',
    path: '/lists/:id/items/:routeId',
    summary: "Set an item's note",
    access: 'owner',
    params: itemParams,
    body: listItemFormSchema,
    reply: listItemSchema,
  },
  setOwnNote: {
    method: 'PUT',
    path: '/lists/:id/items/:routeId/note',
    summary: "Set or clear the member's own note on a route of a group's list",
    access: 'owner',
    params: itemParams,
    body: groupNoteFormSchema,
    reply: doneSchema,
  },
  reorder: {
    method: 'PUT',
    path: '/lists/:id/order',
    summary: "Put a list's routes in this order. It adds and removes none.",
    access: 'owner',
    params: idParams,
    body: listItemOrderSchema,
    reply: doneSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/lists/:id/items/:routeId',
    summary: 'Take a route off a list',
    access: 'owner',
    params: itemParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
