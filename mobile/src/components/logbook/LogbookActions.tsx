import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';

/** For the title's row, while the logbook is open. */
export function LogbookActions(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon={Search}
        label={t('logbook.search')}
        onPress={() => router.push('/logbook/search')}
      />
      <IconButton
        icon={Plus}
        label={t('logbook.add')}
        onPress={() => router.push('/logbook/add')}
      />
    </>
  );
}
