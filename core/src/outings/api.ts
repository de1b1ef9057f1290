import { doneSchema, type Endpoints } from '../api';
import { idParams, pathId } from '../fields';
import { inviteCodeSchema } from '../groups';
import { kitTickSchema } from './kit';
import { answerChangesSchema, newOutingSchema, outingChangesSchema, outingSchema } from './schema';

export const outingApi = {
  create: {
    method: 'POST',
    path: '/outings',
    summary: 'Plan an outing. Its organiser is going.',
    access: 'member',
    body: newOutingSchema,
    reply: outingSchema,
  },
  get: {
    method: 'GET',
    path: '/outings/:id',
    summary: 'An outing, for its people and its group',
    access: 'owner',
    params: idParams,
    reply: outingSchema,
  },
  edit: {
    method: 'PUT',
    path: '/outings/:id',
    summary: 'Change, move or cancel an outing, as its organiser. Those concerned are told.',
    access: 'owner',
    params: idParams,
    body: outingChangesSchema,
    reply: outingSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/outings/:id',
    summary: 'Delete an outing for everyone, as its organiser',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  renewInvite: {
    method: 'POST',
    path: '/outings/:id/invite',
    summary: 'Give an outing a new invite code, as its organiser. The old one stops working.',
    access: 'owner',
    params: idParams,
    reply: outingSchema,
  },
  join: {
    method: 'POST',
    path: '/outings/join',
    summary: "Become one of an outing's people. It takes no place until the answer is `going`.",
    access: 'member',
    body: inviteCodeSchema,
    reply: outingSchema,
  },
  answer: {
    method: 'PUT',
    path: '/outings/:id/answer',
    summary: "Set one's own answer or note. `going` is refused when every place is taken.",
    access: 'owner',
    params: idParams,
    body: answerChangesSchema,
    reply: outingSchema,
  },
  tickKit: {
    method: 'PUT',
    path: '/outings/:id/kit/:item',
    summary: "Tick or untick an item of one's own kit",
    access: 'owner',
    params: idParams.extend({ item: kitTickSchema.shape.item }),
    body: kitTickSchema.pick({ packed: true }),
    reply: doneSchema,
  },
  leave: {
    method: 'DELETE',
    path: '/me/outings/:id',
    summary: "Take back one's answer, note and kit. Its group's members still see the outing.",
    access: 'member',
    params: idParams,
    reply: doneSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/outings/:id/members/:userId',
    summary: 'Remove someone, as the organiser. Neither a link nor the group lets them back.',
    access: 'owner',
    params: idParams.extend({ userId: pathId }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;
