import { correctionApi } from '@cengia/core/corrections';

import { corrections } from '../../tables/corrections';
import type { Feature } from '../feature';
import { ownRow } from '../sync/sources';
import {
  createCorrection,
  decideCorrection,
  forgetCorrections,
  withdrawCorrection,
} from './queries';
import { waitingCorrections } from './waiting';

export const correctionsFeature: Feature = {
  serve(api) {
    const { ctx, options } = api;

    api.write(correctionApi.create, ({ caller, body }) => createCorrection(ctx, caller.id, body));

    api.write(correctionApi.withdraw, ({ caller, params }) => {
      withdrawCorrection(ctx, caller.id, params.id);

      return {};
    });

    api.handle(correctionApi.waiting, ({ query }) =>
      waitingCorrections(ctx, options.publicUrl, query.cursor),
    );

    api.write(correctionApi.decide, ({ params, body }) => decideCorrection(ctx, params.id, body));
  },

  records: { correction: ownRow(corrections, corrections.userId, corrections.id) },
  forget: forgetCorrections,
};
