import { eq } from 'drizzle-orm';

import type { Feature } from '../feature';
import { userBadges } from './tables';
import { clearEmptyTiers } from './tiers';

export const scoresFeature: Feature = {
  // Points and ranks go as each feature withdraws the member's contributions.
  forget(ctx, userId) {
    ctx.db.delete(userBadges).where(eq(userBadges.userId, userId)).run();
  },

  tidy: clearEmptyTiers,
};
