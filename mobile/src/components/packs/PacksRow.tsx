import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePacksTotal } from '../../hooks/usePackStatus';
import { Row } from '../ui/Row';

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
