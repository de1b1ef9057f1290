import { completeClimb, withWholeDate } from '@cengia/core/checkins';
import { idParams } from '@cengia/core/fields';
import {
  newOwnClimbSchema,
  newOwnRouteSchema,
  ownClimbApi,
  ownClimbChangesSchema,
  ownRouteApi,
  ownRouteChangesSchema,
} from '@cengia/core/ownRoutes';

import type { Draft } from '@/src/lib/sync/draft';

import { type RecordKey, type Subject, writeKind } from './kind';

function routeKey({ id }: { id: string }): RecordKey {
  return `ownRoute:${id}`;
}

function climbKey({ id }: { id: string }): RecordKey {
  return `ownClimb:${id}`;
}

async function routeSubject({ id }: { id: string }, draft: Draft): Promise<Subject> {
  return { text: (await draft.get('ownRoute', id))?.name };
}

async function climbSubject({ id }: { id: string }, draft: Draft): Promise<Subject> {
  const climb = await draft.get('ownClimb', id);

  return climb ? routeSubject({ id: climb.ownRouteId }, draft) : {};
}

export const ownRouteKinds = {
  createOwnRoute: writeKind({
    payload: newOwnRouteSchema,
    effect: 'create',
    target: routeKey,
    subject: ({ name }) => ({ text: name }),
    apply: (route, draft, made) =>
      draft.add('ownRoute', route.id, { ...route, ...made, declined: false, routeId: null }),
    send: (body, call) => call(ownRouteApi.create, { body }),
    resend: (lost) => lost.created('ownRoute', (route) => route),
  }),

  editOwnRoute: writeKind({
    payload: idParams.extend({ changes: ownRouteChangesSchema }),
    effect: 'change',
    target: routeKey,
    subject: routeSubject,
    apply: ({ id, changes }, draft) => draft.patch('ownRoute', id, changes),
    send: ({ id, changes }, call) => call(ownRouteApi.edit, { params: { id }, body: changes }),
    resend: (lost) =>
      lost.edited('ownRoute', ownRouteChangesSchema.keyof().options, ({ id }, changes) => ({
        id,
        changes,
      })),
  }),

  removeOwnRoute: writeKind({
    payload: idParams,
    effect: 'remove',
    target: routeKey,
    subject: routeSubject,
    async apply({ id }, draft) {
      const climbs = await draft.where('ownClimb', 'ownRouteId', id);

      for (const climb of climbs) await draft.remove('ownClimb', climb.id);
      await draft.remove('ownRoute', id);
    },
    send: (params, call) => call(ownRouteApi.remove, { params }),
    resend: (lost) => lost.removed('ownRoute', (id) => ({ id })),
  }),

  createOwnClimb: writeKind({
    payload: newOwnClimbSchema,
    effect: 'create',
    target: climbKey,
    parents: ({ ownRouteId }) => [routeKey({ id: ownRouteId })],
    subject: ({ ownRouteId }, draft) => routeSubject({ id: ownRouteId }, draft),
    async apply(climb, draft, made) {
      if (!(await draft.get('ownRoute', climb.ownRouteId))) return;

      await draft.add('ownClimb', climb.id, { ...completeClimb(climb), ...made });
    },
    send: (body, call) => call(ownClimbApi.create, { body }),
    resend: (lost) => lost.created('ownClimb', (climb) => climb),
  }),

  editOwnClimb: writeKind({
    payload: idParams.extend({ changes: ownClimbChangesSchema }),
    effect: 'change',
    target: climbKey,
    subject: climbSubject,
    async apply({ id, changes }, draft) {
      const climb = await draft.get('ownClimb', id);

      if (climb) await draft.patch('ownClimb', id, withWholeDate(changes, climb));
    },
    send: ({ id, changes }, call) => call(ownClimbApi.edit, { params: { id }, body: changes }),
    resend: (lost) =>
      lost.edited('ownClimb', ownClimbChangesSchema.keyof().options, (climb, changes) => ({
        id: climb.id,
        changes: withWholeDate(changes, climb),
      })),
  }),

  removeOwnClimb: writeKind({
    payload: idParams,
    effect: 'remove',
    target: climbKey,
    subject: climbSubject,
    apply: ({ id }, draft) => draft.remove('ownClimb', id),
    send: (params, call) => call(ownClimbApi.remove, { params }),
    resend: (lost) => lost.removed('ownClimb', (id) => ({ id })),
  }),
};
