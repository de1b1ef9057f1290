import { eq } from 'drizzle-orm';

import { userBadges } from '../../tables/scores';
import type { Feature } from '../feature';
import { leaveStandings } from './standings';
import { catchUpStats } from './stats';

export const scoresFeature: Feature = {
  catchUp: catchUpStats,

  forget(ctx, userId) {
    leaveStandings(ctx, userId);
    ctx.db.delete(userBadges).where(eq(userBadges.userId, userId)).run();
  },
};
