import { PAGE_SIZE } from '@cengia/core/api';
import type { SubjectType } from '@cengia/core/rankings';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { users } from '../../tables/members';
import { rankingEntries as entries, ranksMember } from '../../tables/scores';
import { notBlockedBy } from '../blocks/visibility';
import { currentFigures } from '../scores/figures';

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

export interface Standing extends Mark {
  name: string;
  avatarUrl: string | null;
  /** 0 for a member whom the viewer has blocked. */
  shown: number;
}

type Finder = (ctx: Context, given: Board & Partial<Mark>) => Standing[];

const mark = { score: entries.score, reachedAt: entries.reachedAt, subjectId: entries.subjectId };
const inPeriod = eq(entries.periodKey, sql.placeholder('periodKey'));
const bestFirst = [desc(entries.score), entries.reachedAt, entries.subjectId];

function membersWhere(condition: SQL): Finder {
  const query = prepared((db) =>
    db
      .select({
        ...mark,
        name: users.displayName,
        avatarUrl: users.avatarUrl,
        shown: sql<number>`${notBlockedBy(sql.placeholder('viewerId'), entries.subjectId)}`,
      })
      .from(entries)
      .innerJoin(users, eq(users.id, entries.subjectId))
      .where(and(inPeriod, ranksMember, condition))
      .orderBy(...bestFirst)
      .limit(fixedLimit(PAGE_SIZE + 1)),
  );

  return (ctx, given) => query(ctx.db).all(given);
}

/** Routes are few enough to be sorted as they are read. */
function routesWhere(condition: SQL): Finder {
  const query = prepared((db) =>
    db
      .select(mark)
      .from(entries)
      .where(and(inPeriod, sql`subject_type = 'route'`, condition))
      .orderBy(...bestFirst)
      .limit(fixedLimit(PAGE_SIZE + 1)),
  );

  return (ctx, given) => {
    const figures = currentFigures(ctx);

    return query(ctx.db)
      .all(given)
      .map(({ score, reachedAt, subjectId }) => {
        const { name } = figures.of(subjectId);

        return { score, reachedAt, subjectId, name, avatarUrl: null, shown: 1 };
      });
  };
}

function standingsWhere(condition: SQL): Finder {
  const finders = { user: membersWhere(condition), route: routesWhere(condition) };

  return (ctx, given) => finders[given.subjectType](ctx, given);
}

const leading = standingsWhere(sql`true`);

const tiedBehind = standingsWhere(
  sql`${entries.score} = ${sql.placeholder('score')}
    and (${entries.reachedAt}, ${entries.subjectId})
      > (${sql.placeholder('reachedAt')}, ${sql.placeholder('subjectId')})`,
);

const scoringLess = standingsWhere(lt(entries.score, sql.placeholder('score')));

const ofViewer = membersWhere(eq(entries.subjectId, sql.placeholder('viewerId')));

/** More than a page, if there is as much. Scores fall while times rise, so a mark takes two seeks. */
export function standingsBehind(ctx: Context, board: Board, last: Mark | undefined): Standing[] {
  if (!last) return leading(ctx, board);

  const given = { ...board, ...last };
  const tied = tiedBehind(ctx, given);

  return tied.length > PAGE_SIZE ? tied : [...tied, ...scoringLess(ctx, given)];
}

export function viewerStanding(ctx: Context, board: Board): Standing | undefined {
  return board.subjectType === 'user' ? ofViewer(ctx, board)[0] : undefined;
}
