import { conditionReportFormSchema, firstRecentDay } from '@cengia/core/conditions';
import type { Route } from '@cengia/core/routes';
import Eye from 'lucide-react-native/icons/eye';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Banner } from '@/src/components/ui/Banner';
import { FieldError } from '@/src/components/ui/FieldError';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Note } from '@/src/components/ui/Note';
import { PastDayField } from '@/src/components/ui/PastDayField';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import { showToast } from '@/src/store/toasts';

import { ConditionChips } from './ConditionChips';

export function ConditionReportScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const today = useToday();
  const earliest = firstRecentDay(today);
  const id = useNewId();

  const form = useSchemaForm(conditionReportFormSchema, { date: today, conditions: [] });
  const date = useController({ control: form.control, name: 'date' });
  const conditions = useController({ control: form.control, name: 'conditions' });

  async function save(values: z.output<typeof conditionReportFormSchema>): Promise<boolean> {
    if (values.date < earliest || values.date > today) {
      form.setError('date', { message: t('conditions.notRecent') });

      return false;
    }

    const payload = { ...values, id, routeId: route.id };
    const saved = await write({ kind: 'createConditionReport', payload });
    if (saved) showToast(t('conditions.saved'));

    return saved;
  }

  return (
    <FormScreen
      form={form}
      title={t('conditions.report')}
      saveLabel={t('conditions.post')}
      onSave={save}
    >
      <RouteRow route={route} />
      <Banner
        icon={Undo2}
        title={t('conditions.turnedBack')}
        message={t('conditions.turnedBackMessage')}
      />
      <PastDayField
        value={date.field.value}
        onChange={date.field.onChange}
        earliest={earliest}
        error={date.fieldState.error?.message}
      />
      <ConditionChips value={conditions.field.value} onChange={conditions.field.onChange} />
      <FieldError message={conditions.fieldState.error && t('conditions.chooseOne')} />
      <Note icon={Eye} text={t('conditions.underYourName')} />
    </FormScreen>
  );
}
