import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { placeOf, type Readout } from '@/src/lib/emergency/readout';

function Named({ label, name, place }: { label: string; name: string; place: string }): ReactNode {
  return (
    <>
      <Text role="heading" variant="label">
        {label}
      </Text>
      <Text variant="heading" className="text-[19px] leading-[25px]">
        {name}
      </Text>
      <Text variant="small">{place}</Text>
    </>
  );
}

interface Props extends Pick<Readout, 'nearest'> {
  dayRoute?: Route;
}

/** The route that was started, and the nearest one where that is another. */
export function RouteCard({ dayRoute, nearest }: Props): ReactNode {
  const { t } = useTranslation();
  if (!dayRoute && !nearest) return null;

  const isAnother = nearest && nearest.id !== dayRoute?.id;

  return (
    <Card className="gap-0.5">
      {dayRoute && (
        <Named label={t('emergency.dayRoute')} name={dayRoute.name} place={placeOf(dayRoute)} />
      )}
      {dayRoute && isAnother && <View className="h-3" />}
      {isAnother && (
        <Named label={t('emergency.nearest')} name={nearest.name} place={nearest.place} />
      )}
      {nearest && <Text variant="smallStrong">{t('emergency.distance', nearest)}</Text>}
      {isAnother && (
        <Text variant="caption" tone="faint">
          {t('emergency.nearestCaveat')}
        </Text>
      )}
    </Card>
  );
}
