import { CLOSURE_REASON_MAX, inLeapYear } from '@cengia/core/routes';
import { readDayOfYear } from '@cengia/core/typed';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RadioChips } from '@/src/components/ui/RadioChips';
import { ToggleRow } from '@/src/components/ui/ToggleRow';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { readAs } from '@/src/lib/routeForm/readAs';
import { CLOSURE_KINDS, type RouteFormValues } from '@/src/lib/routeForm/values';

import { FieldPairs, TypedField } from './FactField';

const ENDS = ['from', 'until'] as const;

function SeasonFields(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <FieldPairs>
      {ENDS.map((end) => (
        <TypedField
          key={end}
          name={`closure.${end}`}
          label={t(`routeForm.closure.${end}`)}
          placeholder={t('routeForm.hint.day')}
          remark={readAs(t, readDayOfYear, (day) => format.day(inLeapYear(day), 'dayAndMonth'))}
        />
      ))}
    </FieldPairs>
  );
}

function CheckedToday(): ReactNode {
  const label = useTranslation().t('routeForm.closure.checkedToday');
  const { field } = useController<RouteFormValues, 'closure.checkedToday'>({
    name: 'closure.checkedToday',
  });

  return <ToggleRow label={label} value={field.value} onChange={field.onChange} />;
}

export function ClosureFields(): ReactNode {
  const { t } = useTranslation();
  const { field, formState } = useController<RouteFormValues, 'closure.kind'>({
    name: 'closure.kind',
  });
  const wasClosed = formState.defaultValues?.closure?.kind !== 'none';

  return (
    <>
      <RadioChips
        label={t('facts.closure')}
        options={CLOSURE_KINDS}
        labelOf={(kind) => t(`routeForm.closure.${kind === 'none' && wasClosed ? 'lifted' : kind}`)}
        value={field.value}
        onChange={field.onChange}
      />

      {field.value === 'yearly' && <SeasonFields />}
      {field.value !== 'none' && (
        <TypedField
          name="closure.reason"
          label={t('routeForm.closure.reason')}
          limit={CLOSURE_REASON_MAX}
          multiline
          remark={() => t('routeForm.hint.reason')}
        />
      )}
      {field.value !== 'none' && wasClosed && <CheckedToday />}
    </>
  );
}
