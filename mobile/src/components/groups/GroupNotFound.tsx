import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Signpost } from '../ui/Signpost';

/** The server does not say which it is: a removal, a deleted group or a replaced invite. */
export function GroupNotFound(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Signpost icon={Users} title={t('common.refusal.not_found')} message={t('groups.gone')}>
        <Button label={t('groups.showMine')} onPress={() => router.dismissTo('/groups')} />
      </Signpost>
    </Screen>
  );
}
