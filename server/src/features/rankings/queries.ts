import { PAGE_SIZE } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import type { SubjectType } from '@cengia/core/rankings';
import { and, count, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { users } from '../../tables/members';
import { rankingEntries as entries } from '../../tables/scores';
import { authorIsShown } from '../blocks/visibility';

/** One ranking, as one person sees it. A guest's id is null. */
interface Board {
  periodKey: string;
  subjectType: SubjectType;
  viewerId: string | null;
}

/** What a ranking is ordered by. */
interface Mark {
  score: number;
  reachedAt: string;
  subjectId: string;
}

export interface Standing extends Mark {
  /** Null for a route. */
  displayName: string | null;
  avatarUrl: string | null;
  /** 0 for a member whom the viewer has blocked. */
  shown: number | null;
}

const given = sql.placeholder;

const onBoard = and(
  eq(entries.periodKey, given('periodKey')),
  eq(entries.subjectType, given('subjectType')),
);

// Scores fall while times rise, so each side of a mark is two stretches of the index.
const isTied = eq(entries.score, given('score'));
const arrival = sql`(${entries.reachedAt}, ${entries.subjectId})`;
const givenArrival = sql`(${given('reachedAt')}, ${given('subjectId')})`;

function standingsWhere(condition?: SQL): (ctx: Context, board: Board, mark?: Mark) => Standing[] {
  const { score, reachedAt, subjectId } = entries;
  const { displayName, avatarUrl } = users;

  const query = oncePer((db: Db) =>
    db
      .select({ score, reachedAt, subjectId, displayName, avatarUrl, shown: authorIsShown })
      .from(entries)
      .leftJoin(users, and(eq(entries.subjectType, 'user'), eq(users.id, subjectId)))
      .where(and(onBoard, condition))
      .orderBy(desc(score), reachedAt, subjectId)
      .limit(PAGE_SIZE + 1)
      .prepare(),
  );

  return (ctx, board, mark) => query(ctx.db).all({ ...board, ...mark });
}

function countWhere(condition?: SQL): (ctx: Context, board: Board, mark: Mark) => number {
  const query = oncePer((db: Db) =>
    db.select({ count: count() }).from(entries).where(and(onBoard, condition)).prepare(),
  );

  return (ctx, board, mark) => query(ctx.db).get({ ...board, ...mark })?.count ?? 0;
}

const leading = standingsWhere();
const tiedBehind = standingsWhere(and(isTied, gt(arrival, givenArrival)));
const scoringLess = standingsWhere(lt(entries.score, given('score')));
const ofViewer = standingsWhere(eq(entries.subjectId, given('viewerId')));

const countTiedAhead = countWhere(and(isTied, lt(arrival, givenArrival)));
const countScoringMore = countWhere(gt(entries.score, given('score')));

/** More than a page, if there is as much. */
export function standingsBehind(ctx: Context, board: Board, last: Mark | undefined): Standing[] {
  if (!last) return leading(ctx, board);

  const tied = tiedBehind(ctx, board, last);

  return tied.length > PAGE_SIZE ? tied : [...tied, ...scoringLess(ctx, board, last)];
}

export function viewerStanding(ctx: Context, board: Board): Standing | undefined {
  return board.subjectType === 'user' ? ofViewer(ctx, board)[0] : undefined;
}

export function positionOf(ctx: Context, board: Board, mark: Mark): number {
  return 1 + countScoringMore(ctx, board, mark) + countTiedAhead(ctx, board, mark);
}
