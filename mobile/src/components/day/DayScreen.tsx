import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useRunningDay } from '@/src/hooks/day/useRunningDay';

import { BackScreen } from './BackScreen';
import { UnderwayScreen } from './UnderwayScreen';

export function DayScreen(): ReactNode {
  const { t } = useTranslation();
  const running = useRunningDay();

  if (running?.day.backAt === null) return <UnderwayScreen {...running} />;
  if (running) return <BackScreen {...running} />;

  return (
    <Screen>
      <Signpost icon={Footprints} title={t('day.none.title')} message={t('day.none.message')}>
        <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
      </Signpost>
    </Screen>
  );
}
