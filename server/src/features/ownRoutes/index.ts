import { ownClimbApi, ownRouteApi } from '@cengia/core/ownRoutes';

import { removeOwnInSteps } from '../../records/ownership';
import type { Feature } from '../feature';
import { createOwnClimb, editOwnClimb, removeOwnClimb } from './climbs';
import { moveClimbsOver } from './moving';
import { decideProposal, waitingProposals } from './proposals';
import { ownClimbRecords, ownRouteRecords, removeClimbsOf } from './records';
import { createOwnRoute, editOwnRoute } from './routes';

export const ownRoutesFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(ownRouteApi.create, ({ caller, body }) => createOwnRoute(ctx, caller.id, body));

    api.write(ownRouteApi.edit, ({ caller, params, body }) =>
      editOwnRoute(ctx, caller.id, params.id, body),
    );

    api.handle(ownRouteApi.remove, (call) =>
      removeOwnInSteps(ctx, ownRouteRecords, call, removeClimbsOf),
    );

    api.handle(ownRouteApi.proposals, ({ query }) => waitingProposals(ctx, query.cursor));

    api.act(ownRouteApi.decide, ({ params, body }) => decideProposal(ctx, params.id, body.routeId));

    api.write(ownClimbApi.create, ({ caller, body }) => createOwnClimb(ctx, caller.id, body));

    api.act(ownClimbApi.edit, ({ caller, params, body }) =>
      editOwnClimb(ctx, caller.id, params.id, body),
    );

    api.act(ownClimbApi.remove, ({ caller, params }) => removeOwnClimb(ctx, caller.id, params.id));
  },

  records: [ownClimbRecords, ownRouteRecords],
  catchUp: moveClimbsOver,
};
