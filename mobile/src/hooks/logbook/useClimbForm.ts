import type { CheckInForm } from '@cengia/core/checkins';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useWholeFormCheck } from '@/src/hooks/forms/useWholeFormCheck';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { type TypedClimb, typedClimb, typedClimbSchema } from '@/src/lib/logbook/climbForm';

export function useClimbForm(
  initial: CheckInForm,
): UseFormReturn<TypedClimb, unknown, CheckInForm> {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  // A day that was logged further east can still be tomorrow here.
  const schema = typedClimbSchema(t).refine(({ date }) => date <= today || date === initial.date, {
    path: ['date'],
    error: t('logbook.refusal.future_date'),
  });

  const form = useSchemaForm(schema, typedClimb(format, initial));
  useWholeFormCheck(form);

  return form;
}
