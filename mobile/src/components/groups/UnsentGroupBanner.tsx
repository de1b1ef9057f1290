import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';

/** Stands in for what only the server can give, until it has the group. */
export function UnsentGroupBanner(): ReactNode {
  const { t } = useTranslation();

  return <Banner icon={CloudUpload} title={t('outbox.waiting')} message={t('invite.notYet')} />;
}
