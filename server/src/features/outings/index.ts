import { outingApi } from '@cengia/core/outings';

import { removeOwnInSteps } from '../../records/ownership';
import type { Feature } from '../feature';
import { answerOuting, joinOuting, tickKit } from './answering';
import { leaveOuting, removeOutingsOf, removePerson } from './leaving';
import { catchUpWarnings } from './ofRoutes';
import { createOuting, deleteOuting, editOuting, renewInvite } from './organising';
import {
  answerRecords,
  outingRecords,
  removeAllTicks,
  requireOuting,
  tickRecords,
} from './records';

export const outingsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(outingApi.get, ({ caller, params }) => requireOuting(ctx, caller.id, params.id));

    api.write(outingApi.create, ({ caller, body }) => createOuting(ctx, caller.id, body));

    api.write(outingApi.edit, ({ caller, params, body }) =>
      editOuting(ctx, caller.id, params.id, body),
    );

    api.write(outingApi.renewInvite, ({ caller, params }) =>
      renewInvite(ctx, caller.id, params.id),
    );

    api.write(outingApi.join, ({ caller, body }) => joinOuting(ctx, caller.id, body.inviteCode));

    api.write(outingApi.answer, ({ caller, params, body }) =>
      answerOuting(ctx, caller.id, params.id, body),
    );

    api.act(outingApi.tickKit, ({ caller, params: { id, item }, body }) =>
      tickKit(ctx, caller.id, { outingId: id, item, packed: body.packed }),
    );

    api.handle(outingApi.remove, (call) =>
      removeOwnInSteps(ctx, outingRecords, call, removeAllTicks, () =>
        deleteOuting(ctx, call.caller.id, call.params.id),
      ),
    );

    api.act(outingApi.leave, ({ caller, params }) => leaveOuting(ctx, caller.id, params.id));

    api.act(outingApi.removeMember, ({ caller, params }) =>
      removePerson(ctx, caller.id, params.id, params.userId),
    );
  },

  records: [outingRecords, answerRecords, tickRecords],
  catchUp: catchUpWarnings,
  leave: removeOutingsOf,
};
