import { PAGE_SIZE } from '@cengia/core/api';
import type { SubjectType } from '@cengia/core/rankings';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { notBlockedBy } from '../blocks/visibility';
import { users } from '../members/tables';
import { routes } from '../routes/tables';
import { rankingEntries as entries } from '../scores/tables';

/** One ranking, as one person sees it. A guest's id is null. */
export interface Board {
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

interface Standing extends Mark {
  name: string;
  avatarUrl: string | null;
  /** False for a member whom the viewer has blocked. */
  shown: boolean;
}

const routeName = sql`(select facts ->> 'name' from ${routes} where id = ${entries.subjectId})`;

function standingsWhere(condition: SQL): (ctx: Context, board: Board, mark?: Mark) => Standing[] {
  const query = prepared((db) =>
    db
      .select({
        score: entries.score,
        reachedAt: entries.reachedAt,
        subjectId: entries.subjectId,
        name: sql<string>`coalesce(${users.displayName}, ${routeName})`,
        avatarUrl: users.avatarUrl,
        shown: notBlockedBy(sql.placeholder('viewerId'), entries.subjectId).mapWith(Boolean),
      })
      .from(entries)
      .leftJoin(users, eq(users.id, entries.subjectId))
      .where(
        and(
          eq(entries.periodKey, sql.placeholder('periodKey')),
          eq(entries.subjectType, sql.placeholder('subjectType')),
          condition,
        ),
      )
      .orderBy(desc(entries.score), entries.reachedAt, entries.subjectId)
      .limit(fixedLimit(PAGE_SIZE + 1)),
  );

  return (ctx, board, mark) => query(ctx.db).all({ ...board, ...mark });
}

const tiedBehind = standingsWhere(
  sql`${entries.score} = ${sql.placeholder('score')}
    and (${entries.reachedAt}, ${entries.subjectId})
      > (${sql.placeholder('reachedAt')}, ${sql.placeholder('subjectId')})`,
);

const scoringLess = standingsWhere(lt(entries.score, sql.placeholder('score')));

const ofViewer = standingsWhere(eq(entries.subjectId, sql.placeholder('viewerId')));

/** More than a page, if there is as much. Scores fall while times rise, so it takes two seeks. */
export function standingsBehind(ctx: Context, board: Board, mark: Mark): Standing[] {
  const tied = tiedBehind(ctx, board, mark);

  return tied.length > PAGE_SIZE ? tied : [...tied, ...scoringLess(ctx, board, mark)];
}

export function viewerStanding(ctx: Context, board: Board): Standing | undefined {
  return board.subjectType === 'user' ? ofViewer(ctx, board)[0] : undefined;
}
