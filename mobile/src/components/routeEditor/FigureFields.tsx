import { type Route, ROUTE_FEATURES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnyOfField } from './ChoiceFields';
import { FieldPairs } from './FactField';
import { GradeField } from './GradeField';
import { MetresField, MinutesField } from './NumberFields';

export function FigureFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <GradeField />
      <FieldPairs>
        <MinutesField name="durationMin" route={route} />
        <MetresField name="gainM" />
        <MetresField name="altMinM" />
        <MetresField name="altMaxM" />
        <MetresField name="lengthM" />
      </FieldPairs>
      <AnyOfField
        name="features"
        title={t('facts.features')}
        options={ROUTE_FEATURES}
        labelOf={(feature) => t(`route.feature.${feature}`)}
      />
    </>
  );
}
