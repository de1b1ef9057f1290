import { z } from 'zod';

import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import {
  feedEntrySchema,
  groupExperienceSchema,
  groupFormSchema,
  groupSchema,
  groupWithMembersSchema,
  inviteCodeSchema,
  inviteSchema,
  newGroupSchema,
} from './schema';

export const groupApi = {
  create: {
    method: 'POST',
    path: '/groups',
    summary: 'Start a group. Its shared list has the same id.',
    access: 'member',
    body: newGroupSchema,
    reply: groupSchema,
  },
  get: {
    method: 'GET',
    path: '/groups/:id',
    summary: 'A group with its members, longest-standing first',
    access: 'owner',
    params: idParams,
    reply: groupWithMembersSchema,
  },
  rename: {
    method: 'PUT',
    path: '/groups/:id',
    summary: 'Rename a group, as its owner',
    access: 'owner',
    params: idParams,
    body: groupFormSchema,
    reply: groupSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a group with its list, as its owner',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  invite: {
    method: 'GET',
    path: '/invites/:inviteCode',
    summary: 'The group that an invite leads to',
    access: 'public',
    params: inviteCodeSchema,
    reply: inviteSchema,
  },
  join: {
    method: 'POST',
    path: '/groups/join',
    summary: 'Join a group. Someone who is a member already is let in, even when it is full.',
    access: 'member',
    body: inviteCodeSchema,
    reply: groupSchema,
  },
  leave: {
    method: 'DELETE',
    path: '/me/groups/:id',
    summary: 'Leave a group. An owner passes it to the longest-standing member, if there is one.',
    access: 'member',
    params: idParams,
    reply: doneSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member, as the owner. The invite no longer lets them in.',
    access: 'owner',
    params: idParams.extend({ userId: z.string() }),
    reply: doneSchema,
  },
  feed: {
    method: 'GET',
    path: '/groups/:id/feed',
    summary: "The members' check-ins, latest climb first, without imported ones",
    access: 'owner',
    params: idParams,
    query: pageQuery,
    reply: pageOf(feedEntrySchema),
  },
  experience: {
    method: 'GET',
    path: '/groups/:id/experience',
    summary: 'What the members have climbed between them, and the grade that all have reached',
    access: 'owner',
    params: idParams,
    reply: groupExperienceSchema,
  },
} as const satisfies Endpoints;
