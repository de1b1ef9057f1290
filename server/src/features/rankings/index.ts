import { rankingApi } from '@cengia/core/rankings';

import type { Feature } from '../feature';
import { loadRanking } from './ranking';

export const rankingsFeature: Feature = {
  serve(api) {
    api.handle(rankingApi.list, ({ caller, query }) =>
      loadRanking(api.ctx, caller?.id ?? null, query),
    );
  },
};
