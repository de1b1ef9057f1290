import type { GradeScale } from '@cengia/core/grades';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { chosenScale } from '@/src/lib/i18n/gradeScale';
import { sayNotSaved } from '@/src/store/toasts';

/** The scale that is shown beside K, if any. */
export function useGradeScale(): GradeScale | null {
  return usePreference(chosenScale)[0];
}

export function useChooseScale(): (scale: GradeScale | null) => Promise<void> {
  const [, keep] = usePreference(chosenScale);

  return (scale) => keep(scale).catch(sayNotSaved);
}
