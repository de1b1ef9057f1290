import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useAchievements } from '@/src/hooks/logbook/useLogbook';

export function ClimbsMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { climbed } = useAchievements();

  if (climbed.length > 0)
    return <PinMapScreen title={t('logbook.map')} label={t('logbook.map')} routes={climbed} />;

  return (
    <Screen title={t('logbook.map')}>
      <Signpost icon={MapPinned} title={t('logbook.empty')} message={t('logbook.emptyMessage')}>
        <Button label={t('logbook.add')} onPress={() => router.push('/logbook/add')} />
      </Signpost>
    </Screen>
  );
}
