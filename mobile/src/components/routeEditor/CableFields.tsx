import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/src/components/ui/ToggleRow';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { FactField, FieldGroup, FieldPairs, TypedField } from './FactField';
import { MetresField } from './NumberFields';
import { SpotField } from './SpotField';

export function CableFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<RouteFormValues, 'startKnown'>({ name: 'startKnown' });

  return (
    <>
      <FieldGroup title={t('pinMap.pin.start')}>
        <SpotField name="position" route={route} />
        <ToggleRow label={t('routeForm.isStart')} value={field.value} onChange={field.onChange} />
        <FieldPairs>
          <TypedField name="startsAt" label={t('facts.name')} />
          <MetresField name="startAltM" label={t('routeForm.height')} />
        </FieldPairs>
      </FieldGroup>
      <FieldGroup title={t('pinMap.pin.exit')}>
        <SpotField name="exit" route={route} />
        <FieldPairs>
          <TypedField name="endsAt" label={t('facts.name')} />
          <MetresField name="exitAltM" label={t('routeForm.height')} />
        </FieldPairs>
      </FieldGroup>
      <FactField name="trails" placeholder={t('routeForm.hint.list')} />
    </>
  );
}
