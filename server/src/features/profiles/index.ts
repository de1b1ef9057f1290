import { profileApi } from '@cengia/core/profiles';

import type { Feature } from '../feature';
import { loadProfile } from './queries';
import { loadTimeline } from './timeline';

export const profilesFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(profileApi.get, ({ params }) => loadProfile(ctx, params.id));

    api.handle(profileApi.activity, ({ params, query }) =>
      loadTimeline(ctx, params.id, query.cursor),
    );
  },
};
