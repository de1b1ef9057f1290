import { CLOSURE_REASON_MAX, inLeapYear, readDayOfYear } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { CLOSURE_KINDS, type RouteFormValues } from '../../lib/routeForm/values';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';
import { FieldPairs, TypedField } from './FactField';
import { understoodAs } from './understoodAs';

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
          remark={understoodAs(readDayOfYear, (day) => format.day(inLeapYear(day), 'dayAndMonth'))}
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

  return (
    <Row
      label={label}
      end={<Toggle label={label} value={field.value} onChange={field.onChange} />}
    />
  );
}

export function ClosureFields(): ReactNode {
  const { t } = useTranslation();
  const { field, formState } = useController<RouteFormValues, 'closure.kind'>({
    name: 'closure.kind',
  });
  const wasClosed = formState.defaultValues?.closure?.kind !== 'none';

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('facts.closure')}
        className="flex-row flex-wrap gap-1.5"
      >
        {CLOSURE_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`routeForm.closure.${kind === 'none' && wasClosed ? 'lifted' : kind}`)}
            selected={kind === field.value}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </View>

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
