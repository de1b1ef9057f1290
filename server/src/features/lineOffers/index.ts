import { type LineOffer, lineOfferApi } from '@cengia/core/lineOffers';

import type { Call } from '../../http/api';
import { removeOwn } from '../../records/ownership';
import type { Feature } from '../feature';
import { createOffer, decideOffer, lineOfferRecords } from './queries';
import { waitingOffers } from './waiting';

export const lineOffersFeature: Feature = {
  serve(api) {
    const { ctx, options } = api;

    api.write(lineOfferApi.create, ({ caller, body }) => createOffer(ctx, caller.id, body));

    api.act(lineOfferApi.withdraw, ({ caller, params }) =>
      removeOwn(ctx, lineOfferRecords, caller.id, params.id),
    );

    api.handle(lineOfferApi.waiting, ({ query }) =>
      waitingOffers(ctx, options.publicUrl, query.cursor),
    );

    // A decision that is made again changes nothing, so it is also the answer to a repeat.
    const decide = ({ params, body }: Call<typeof lineOfferApi.decide>): LineOffer =>
      decideOffer(ctx, params.id, body);

    api.write(lineOfferApi.decide, decide, decide);
  },

  records: [lineOfferRecords],
};
