import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { currentUpload } from '@/src/lib/photos/upload';

export function UploadProgress(): ReactNode {
  const { t } = useTranslation();
  const share = useStore(currentUpload, (upload) => upload?.share ?? 0);

  return <ProgressBar label={t('photos.mark.sending')} share={share} />;
}
