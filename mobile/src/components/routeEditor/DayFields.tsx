import type { Route } from '@cengia/core/routes';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';

import { FieldGroup, FieldPairs } from './FactField';
import { MetresField, MinutesField, NamedHeightFields } from './NumberFields';

export function DayFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FieldPairs>
        <MinutesField name="approachMin" route={route} />
        <MinutesField name="durationMin" route={route} />
        <MinutesField name="descentMin" route={route} />
        <MinutesField name="dayMin" route={route} />
        <MetresField name="dayAscentM" route={route} />
      </FieldPairs>
      {route?.estimated.some((fact) => fact !== 'aspect') && (
        <Note icon={Info} text={t('routeForm.hint.estimates')} />
      )}
      <FieldGroup title={t('facts.approachMin')}>
        <FieldPairs>
          <MetresField name="approachAscentM" label={t('guide.ascent')} />
          <MetresField name="approachLengthM" label={t('facts.lengthM')} />
        </FieldPairs>
      </FieldGroup>
      <FieldGroup title={t('facts.dayTop')}>
        <NamedHeightFields name="dayTop" />
      </FieldGroup>
    </>
  );
}
