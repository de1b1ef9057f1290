import { closeBy } from '@cengia/core/guide';
import { type Route, WAYS_DOWN } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

import { AnyOfField, YesNoField } from './ChoiceFields';
import { FactField, TypedField } from './FactField';

/** Offers those that the day is known to take, and the route's neighbours. */
function OtherFerratasField({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { byId, listed } = useCatalogue();

  const ids = [...route.dayTakes, ...closeBy(route, listed).map((near) => near.route.id)];
  if (ids.length === 0) return null;

  return (
    <AnyOfField
      name="dayTakes"
      title={t('facts.dayTakes')}
      options={ids}
      labelOf={(id) => byId.get(id)?.name ?? id}
    />
  );
}

export function WayDownFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();
  const asList = { placeholder: t('routeForm.hint.list') };

  return (
    <>
      <AnyOfField
        name="wayDown.how"
        title={t('facts.wayDown')}
        options={WAYS_DOWN}
        labelOf={(way) => t(`directions.how.${way}`)}
      />
      <TypedField name="wayDown.via" label={t('routeForm.via')} {...asList} />
      <TypedField name="wayDown.trails" label={t('facts.trails')} {...asList} />
      {route && <OtherFerratasField route={route} />}
      <YesNoField name="earlyExit" />
      <FactField name="hut" />
      <FactField name="dayTo" remark={() => t('routeForm.hint.dayTo')} />
    </>
  );
}
