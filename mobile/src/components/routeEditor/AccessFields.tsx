import { ACCESS_TEXT_MAX } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactField, TypedField } from './FactField';
import { SpotField } from './SpotField';

export function AccessFields(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SpotField name="parking" label={t('facts.parkingLat')} />
      <FactField name="trailhead" />
      <FactField name="trails" placeholder={t('routeForm.hint.list')} />
      <FactField name="startsAt" />
      <FactField name="endsAt" />
      <FactField name="hut" />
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
