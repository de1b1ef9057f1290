import type { Route } from '@cengia/core/routes';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { useSchemaForm } from '@/src/hooks/ui/useSchemaForm';
import { type RouteFormResult, routeFormSchema } from '@/src/lib/routeForm/schema';
import { formValues, type RouteFormValues } from '@/src/lib/routeForm/values';

export function useRouteForm(
  route?: Route,
  draft?: Partial<Route>,
): UseFormReturn<RouteFormValues, unknown, RouteFormResult> {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // Fixed as the form opens, so that saving does not undo what a sync has brought meanwhile.
  const [opened] = useState(route);

  const schema = routeFormSchema(t, today, opened);
  const form = useSchemaForm(schema, formValues(format, opened ?? draft));
  const { subscribe, trigger } = form;
  const { isSubmitted } = useFormState({ control: form.control });

  // Typing in one field can mend another's error, so once there may be any, all are checked.
  useEffect(() => {
    if (!isSubmitted) return undefined;

    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
