import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '@/src/components/reports/ReportButton';
import { IconButton } from '@/src/components/ui/IconButton';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { showToast } from '@/src/store/toasts';

/** Delete on one's own photo, and report on another member's. */
export function PhotoAction({ photo: { id, author } }: { photo: ShownPhoto }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const askToDelete = useAskToDelete('photos');
  const isOwn = useAccount()?.id === author.id;

  async function remove(): Promise<void> {
    if (!(await askToDelete())) return;

    if (await write({ kind: 'removePhoto', payload: { id } })) showToast(t('photos.deleted'));
  }

  return isOwn ? (
    <IconButton icon={Trash2} tone="alarm" label={t('photos.delete')} onPress={remove} />
  ) : (
    <ReportButton target={{ type: 'photo', id }} author={author} />
  );
}
