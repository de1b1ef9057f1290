import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/src/components/ui/Row';
import { usePacksTotal } from '@/src/hooks/packs/usePackStatus';

/** The way from the settings to the packs. */
export function PacksRow(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row
      icon={CloudDownload}
      label={t('packs.title')}
      detail={usePacksTotal()}
      onPress={() => router.push('/offline')}
    />
  );
}
