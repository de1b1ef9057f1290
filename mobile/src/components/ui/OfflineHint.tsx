import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '@/src/hooks/runtime/useOnline';

import { Note } from './Note';

/** Goes above a form's Save button, to say that saving works with no signal too. */
export function OfflineHint(): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;

  return (
    <View className="items-center">
      <Note icon={CloudOff} text={t('outbox.sentLater')} />
    </View>
  );
}
