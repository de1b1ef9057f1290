import { z } from 'zod';

import { type Grade, GRADES } from '../routes';

export const gradeCountSchema = z.object({ grade: z.literal(GRADES), count: z.int() });
export type GradeCount = z.infer<typeof gradeCountSchema>;

/** How many of the routes have each grade, easiest first. A grade that none has is left out. */
export function routesPerGrade(routes: readonly { difficulty: Grade }[]): GradeCount[] {
  return GRADES.map((grade) => ({
    grade,
    count: routes.filter(({ difficulty }) => difficulty === grade).length,
  })).filter(({ count }) => count > 0);
}
