import { type Outing, recordedMinutes, USUAL_MARGIN_MINUTES } from '@cengia/core/daylight';
import type { Route } from '@cengia/core/routes';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { outingSchema, rememberedOuting, type TypedOuting } from '@/src/lib/daylight/typedOuting';
import { showToast } from '@/src/store/toasts';
import { changedFields } from '@/src/utils/changedFields';

export interface OutingForm {
  control: Control<TypedOuting, unknown, Outing>;
  /** Null while a field holds something that cannot be read. */
  outing: Outing | null;
}

/** The planner's fields. They have no Save: each change is kept on the phone, for this route. */
export function useOutingForm(route: Route, sunrise: number): OutingForm {
  const { t } = useTranslation();
  const format = useFormat();
  const [remembered, remember] = usePreference(rememberedOuting(route.id));

  const recorded = recordedMinutes(route);
  const offered: TypedOuting = {
    approach: '',
    route: recorded === null ? '' : format.minutes(recorded),
    descent: '',
    margin: format.minutes(USUAL_MARGIN_MINUTES),
    lastLift: '',
  };

  const schema = outingSchema(t, sunrise);
  const { control, subscribe, trigger } = useForm({
    defaultValues: { ...offered, ...remembered },
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });

  const keep = useEffectEvent(({ values }: { values: TypedOuting }) => {
    remember(changedFields(offered, values)).catch(() => showToast(t('common.notSaved'), 'error'));
  });

  useEffect(() => subscribe({ formState: { values: true }, callback: keep }), [subscribe]);
  useEffect(() => void trigger(), [trigger, sunrise]);

  return { control, outing: schema.safeParse(useWatch({ control })).data ?? null };
}
