import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/src/components/ui/Row';

function openImport(): void {
  router.push('/import');
}

export function ImportRow({ onPress = openImport }: { onPress?: () => unknown }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row
      icon={FileUp}
      label={t('importing.title')}
      detail={t('importing.entryDetail')}
      onPress={onPress}
    />
  );
}

export function TickRoutesRow(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row
      icon={ListChecks}
      label={t('importing.tick')}
      detail={t('importing.tickDetail')}
      onPress={() => router.push('/import/ticks')}
    />
  );
}
