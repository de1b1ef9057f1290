import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { onRestore } from '../../records/withdrawals';
import { closeAllSessions } from '../auth/sessions';
import { changeMember } from '../members/queries';
import { withdrawReports } from '../moderation/reporting';
import { cancelOutingsOf } from '../outings/leaving';
import { recountLikes } from '../photos/likes';
import { recountMember } from '../scores/recount';
import { leaveStandings } from '../scores/standings';

function* recount(ctx: Context, userId: string): Steps {
  yield* recountMember(ctx, userId);
  yield* recountLikes(ctx, userId);
}

const recountOnRestore = onRestore('member recounted', (ctx, userId: string) => {
  leaveStandings(ctx, userId);
  Array.from(recount(ctx, userId));
});

/** Its first step signs the member out and hides them. The rest takes them out of every count. */
export function* suspend(ctx: Context, userId: string): Steps {
  changeMember(ctx, userId, { suspendedAt: ctx.now().toISOString() });
  closeAllSessions(ctx, userId);
  leaveStandings(ctx, userId);
  recountOnRestore(ctx, userId);
  yield;

  yield* cancelOutingsOf(ctx, userId);
  yield* withdrawReports(ctx, userId);
  yield* recount(ctx, userId);
}

export function* reinstate(ctx: Context, userId: string): Steps {
  changeMember(ctx, userId, { suspendedAt: null });
  recountOnRestore(ctx, userId);

  yield* recount(ctx, userId);
}
