import { eq } from 'drizzle-orm';

import type { Feature } from '../feature';
import { leaveStandings } from './standings';
import { userBadges } from './tables';
import { clearEmptyTiers } from './tiers';

export const scoresFeature: Feature = {
  forget(ctx, userId) {
    leaveStandings(ctx, userId);
    ctx.db.delete(userBadges).where(eq(userBadges.userId, userId)).run();
  },

  tidy: clearEmptyTiers,
};
