import { parkingOf, type Route } from '@cengia/core/routes';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotRecorded } from '@/src/components/corrections/NotRecorded';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { openInMapApp } from '@/src/lib/device/mapApp';
import { showToast } from '@/src/store/toasts';
import { accessText } from '@/src/utils/accessText';

function Parking({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const parking = parkingOf(route);

  if (!parking) {
    return (
      <View className="flex-row items-center gap-2 pt-3">
        <Icon as={SquareParking} tone="faint" />
        <NotRecorded
          route={route}
          topic="access"
          fact={t('facts.parkingLat')}
          text={t('route.parking.unknown')}
        />
      </View>
    );
  }

  const coordinates = format.coordinates(parking);

  const open = (): void => {
    openInMapApp(parking, t('route.parking.pin', { name: route.name })).catch(() =>
      showToast(t('route.parking.noMapApp'), 'error'),
    );
  };

  return (
    <Touch
      role="link"
      aria-label={t('route.parking.open', { coordinates })}
      className="-mb-2 min-h-11 flex-row items-center gap-2"
      onPress={open}
    >
      <Icon as={SquareParking} tone="pine" />
      <Text variant="small" tone="pine" className="shrink font-figure">
        {coordinates}
      </Text>
      <Icon as={ArrowUpRight} tone="pine" size={16} />
    </Touch>
  );
}

export function AccessCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const text = accessText(t, route);

  return (
    <Card className="gap-1.5">
      <Text role="heading" variant="label">
        {t('route.access.title')}
      </Text>
      {text ? (
        <Text selectable>{text}</Text>
      ) : (
        <NotRecorded route={route} topic="access" fact={t('facts.access')} />
      )}
      <Parking route={route} />
    </Card>
  );
}
