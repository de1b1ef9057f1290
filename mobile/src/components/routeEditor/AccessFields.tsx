import { ACCESS_TEXT_MAX, type Route, STATED_DAY_STARTS } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { OneOfField, YesNoField } from './ChoiceFields';
import { FactField, TypedField } from './FactField';
import { NamedHeightFields } from './NumberFields';
import { SpotField } from './SpotField';

export function AccessFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState<RouteFormValues>();
  const [startsFrom, usesLift] = useWatch<RouteFormValues, ['dayFrom.kind', 'usesLift']>({
    name: ['dayFrom.kind', 'usesLift'],
  });

  return (
    <>
      <SpotField name="parking" route={route} />
      <FactField name="parkingName" />
      <YesNoField name="usesLift" />
      {(usesLift || errors.lift) && <FactField name="lift" />}
      <OneOfField
        name="dayFrom.kind"
        title={t('facts.dayFrom')}
        options={STATED_DAY_STARTS}
        labelOf={(kind) => t(`routeForm.dayFrom.${kind}`)}
      />
      {(startsFrom || errors.dayFrom) && <NamedHeightFields name="dayFrom" />}
      <FactField name="trailhead" />
      <TypedField
        name="access"
        label={t('routeForm.directions')}
        limit={ACCESS_TEXT_MAX}
        multiline
        remark={() => t('routeForm.hint.directions')}
      />
    </>
  );
}
