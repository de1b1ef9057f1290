import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Signpost } from '../ui/Signpost';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Signpost
        icon={MapPinOff}
        title={t('common.refusal.not_found')}
        message={t('common.notFoundMessage')}
      >
        <Button label={t('common.openMap')} onPress={() => router.dismissTo('/')} />
      </Signpost>
    </Screen>
  );
}
