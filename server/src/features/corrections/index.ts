import { type Correction, correctionApi } from '@cengia/core/corrections';

import type { Call } from '../../http/api';
import { removeOwn } from '../../records/ownership';
import type { Feature } from '../feature';
import { correctionRecords, createCorrection, decideCorrection } from './queries';
import { waitingCorrections } from './waiting';

export const correctionsFeature: Feature = {
  serve(api) {
    const { ctx, options } = api;

    api.write(correctionApi.create, ({ caller, body }) => createCorrection(ctx, caller.id, body));

    api.act(correctionApi.withdraw, ({ caller, params }) =>
      removeOwn(ctx, correctionRecords, caller.id, params.id),
    );

    api.handle(correctionApi.waiting, ({ query }) =>
      waitingCorrections(ctx, options.publicUrl, query.cursor),
    );

    // A decision that is made again changes nothing, so it is also the answer to a repeat.
    const decide = ({ caller, params, body }: Call<typeof correctionApi.decide>): Correction =>
      decideCorrection(ctx, caller.id, params.id, body);

    api.write(correctionApi.decide, decide, decide);
  },

  records: [correctionRecords],
};
