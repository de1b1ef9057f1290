import { hazardsIn, type Sighting } from '@cengia/core/conditions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAge } from '../../hooks/useAge';
import { Banner } from '../ui/Banner';
import { conditionIcons } from './conditionIcons';

export function HazardBanners({ sightings }: { sightings: Sighting[] }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();

  return hazardsIn(sightings).map(({ hazard, date }) => (
    <Banner
      key={hazard}
      icon={conditionIcons[hazard]}
      tone="alarm"
      title={t(`conditions.name.${hazard}`)}
      message={t('conditions.latest', { age: age(date) })}
    />
  ));
}
