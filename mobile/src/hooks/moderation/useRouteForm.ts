import type { Route } from '@cengia/core/routes';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useWholeFormCheck } from '@/src/hooks/forms/useWholeFormCheck';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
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
  useWholeFormCheck(form);

  return form;
}
