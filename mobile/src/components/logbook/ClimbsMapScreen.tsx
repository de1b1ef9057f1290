import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useAchievements } from '@/src/hooks/logbook/useLogbook';
import { useRecords } from '@/src/hooks/sync/useRecords';

export function ClimbsMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { climbed } = useAchievements();
  const count = new Set(useRecords('ownClimb')?.map(({ ownRouteId }) => ownRouteId)).size;
  const title = t('logbook.map');
  const notOnMap = count > 0 ? t('ownRoutes.notOnMap', { count }) : undefined;

  if (climbed.length > 0) {
    const footer = notOnMap && (
      <Text variant="caption" tone="faint" className="text-center">
        {notOnMap}
      </Text>
    );

    return <PinMapScreen title={title} label={title} routes={climbed} footer={footer} />;
  }

  return (
    <Screen title={title}>
      <Signpost
        icon={MapPinned}
        title={notOnMap ?? t('logbook.empty')}
        message={t('logbook.emptyMessage')}
      >
        <Button label={t('logbook.add')} onPress={() => router.push('/logbook/add')} />
      </Signpost>
    </Screen>
  );
}
