import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import type { Readout } from '@/src/lib/emergency/readout';

export function NearestRouteCard({ nearest }: Pick<Readout, 'nearest'>): ReactNode {
  const { t } = useTranslation();
  if (!nearest) return null;

  return (
    <Card className="gap-0.5">
      <Text role="heading" variant="label">
        {t('emergency.nearest')}
      </Text>
      <Text variant="heading">{nearest.name}</Text>
      <Text variant="small">{nearest.place}</Text>
      <Text variant="smallStrong" className="pt-1.5">
        {t('emergency.distance', nearest)}
      </Text>
      <Text variant="caption" tone="faint">
        {t('emergency.nearestCaveat')}
      </Text>
    </Card>
  );
}
