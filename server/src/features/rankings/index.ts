import { rankingApi } from '@cengia/core/rankings';

import { inSnapshot } from '../../db/transaction';
import type { Feature } from '../feature';
import { loadRanking } from './ranking';

export const rankingsFeature: Feature = {
  serve(api) {
    api.handle(rankingApi.list, ({ caller, query }) =>
      inSnapshot(api.ctx.db, () => loadRanking(api.ctx, caller?.id ?? null, query)),
    );
  },
};
