import type { GroupExperience } from '@cengia/core/groups';
import { GRADES } from '@cengia/core/routes';

import type { Context } from '../../context';
import { memberIdsOf } from '../../tables/groups';
import { routesClimbedBy } from '../scores/climbed';

export function readExperience(ctx: Context, groupId: string): GroupExperience {
  const logbooks = memberIdsOf(ctx, groupId).map((userId) => routesClimbedBy(ctx, userId).others);

  const reachedByAll = GRADES.filter((grade) =>
    logbooks.every((climbed) => climbed.some(({ difficulty }) => difficulty >= grade)),
  );

  return {
    grade: reachedByAll.at(-1) ?? null,
    routeIds: [...new Set(logbooks.flat().map(({ id }) => id))],
  };
}
