import { GRADE_SCALES, type GradeScale } from '@cengia/core/grades';
import { z } from 'zod';

import type { Preference } from '@/src/lib/db/preferences';

/** The scale that is shown beside K. Null shows K alone. */
export const chosenScale: Preference<GradeScale | null> = {
  key: 'gradeScale',
  scope: 'device',
  schema: z.enum(GRADE_SCALES).nullable(),
  initial: null,
};
