import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Signpost } from '@/src/components/ui/Signpost';

const SIGNS = {
  logbook: { icon: NotebookPen, title: 'logbook.empty', message: 'logbook.emptyMessage' },
  photos: { icon: Camera, title: 'photos.empty', message: 'photos.emptyOwn' },
} as const;

export function EmptyTab({ tab }: { tab: keyof typeof SIGNS }): ReactNode {
  const { t } = useTranslation();
  const { icon, title, message } = SIGNS[tab];

  return (
    <Signpost icon={icon} title={t(title)} message={t(message)}>
      <Button label={t('common.findRoute')} onPress={() => router.navigate('/')} />
    </Signpost>
  );
}
