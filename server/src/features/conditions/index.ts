import { conditionApi } from '@cengia/core/conditions';

import { inSteps } from '../../db/transaction';
import { removeOwn } from '../../records/ownership';
import type { Feature } from '../feature';
import { refreshAllHazards } from '../sightings/hazards';
import { conditionRecords, createConditionReport, hiddenRecords } from './queries';
import { listSightings } from './sightings';

export const conditionsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(conditionApi.ofRoute, (call) => listSightings(ctx, call.caller?.id ?? null, call));

    api.write(conditionApi.create, ({ caller, body }) =>
      createConditionReport(ctx, caller.id, body),
    );

    api.act(conditionApi.remove, ({ caller, params }) =>
      removeOwn(ctx, conditionRecords, caller.id, params.id),
    );
  },

  records: [conditionRecords, hiddenRecords],
  tidy: (ctx) => inSteps(ctx.db, refreshAllHazards(ctx)),
};
