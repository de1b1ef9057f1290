import type { GroupExperience } from '@cengia/core/groups';
import type { Grade } from '@cengia/core/routes';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { checkIns } from '../checkins/tables';
import { routes } from '../routes/tables';
import { inGroup } from './roster';
import { groupMembers } from './tables';

const byMember = eq(checkIns.userId, groupMembers.userId);
const hardest = sql<Grade | null>`max(${routes.facts} ->> 'difficulty')`;

// Null sorts first, so a member with no climbs leaves the group without a grade.
const lowestHardest = prepared((db) =>
  db
    .select({ grade: hardest })
    .from(groupMembers)
    .leftJoin(checkIns, byMember)
    .leftJoin(routes, eq(routes.id, checkIns.routeId))
    .where(inGroup)
    .groupBy(groupMembers.userId)
    .orderBy(hardest),
);

const climbedByAnyone = prepared((db) =>
  db
    .selectDistinct({ routeId: checkIns.routeId })
    .from(groupMembers)
    .innerJoin(checkIns, byMember)
    .where(inGroup),
);

export function readExperience(ctx: Context, groupId: string): GroupExperience {
  const grade = lowestHardest(ctx.db).get({ groupId })?.grade ?? null;
  const climbed = climbedByAnyone(ctx.db).all({ groupId });

  return { grade, routeIds: climbed.map(({ routeId }) => routeId) };
}
