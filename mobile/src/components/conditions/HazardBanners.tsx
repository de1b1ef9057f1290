import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { useHazards } from '@/src/hooks/routes/useSightings';
import { useAge } from '@/src/hooks/time/useAge';

import { conditionIcons } from './conditionIcons';

export function HazardBanners({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();

  return useHazards(route).map(({ hazard, date }) => (
    <Banner
      key={hazard}
      icon={conditionIcons[hazard]}
      tone="alarm"
      title={t(`conditions.name.${hazard}`)}
      message={t('conditions.latest', { age: age(date) })}
    />
  ));
}
