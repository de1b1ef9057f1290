import type { Route } from '@cengia/core/routes';
import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type RouteFormResult, routeFormSchema } from '../lib/routeForm/schema';
import { formValues, type RouteFormValues } from '../lib/routeForm/values';
import { useFormat } from './useFormat';
import { useSchemaForm } from './useSchemaForm';
import { useToday } from './useToday';

export function useRouteForm(
  route?: Route,
): UseFormReturn<RouteFormValues, unknown, RouteFormResult> {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // Fixed as the form opens, so that saving does not undo what a sync has brought meanwhile.
  const [opened] = useState(route);

  const schema = useMemo(() => routeFormSchema(t, today, opened), [t, today, opened]);

  return useSchemaForm(schema, formValues(format, opened));
}
