import { conditionApi } from '@cengia/core/conditions';

import { conditionReports } from '../../tables/conditions';
import type { Feature } from '../feature';
import { ownRow } from '../sync/sources';
import {
  createConditionReport,
  forgetConditionReports,
  hideSighting,
  removeConditionReport,
} from './queries';
import { listSightings } from './sightings';

export const conditionsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(conditionApi.ofRoute, (call) => listSightings(ctx, call.caller?.id ?? null, call));

    api.write(conditionApi.create, ({ caller, body }) =>
      createConditionReport(ctx, caller.id, body),
    );

    api.write(conditionApi.hide, ({ body }) => {
      hideSighting(ctx, body);

      return {};
    });

    api.write(conditionApi.remove, ({ caller, params }) => {
      removeConditionReport(ctx, caller.id, params.id);

      return {};
    });
  },

  records: {
    conditionReport: ownRow(conditionReports, conditionReports.userId, conditionReports.id),
  },
  forget: forgetConditionReports,
};
