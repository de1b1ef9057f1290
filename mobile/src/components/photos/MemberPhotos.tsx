import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoreButton, RemoteStatus } from '@/src/components/ui/Remote';
import { Signpost } from '@/src/components/ui/Signpost';
import { useMemberPhotos } from '@/src/hooks/photos/usePhotos';

import { PhotoMosaic } from './PhotoMosaic';

export function MemberPhotos({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { photos, query } = useMemberPhotos(userId);

  return (
    <>
      <RemoteStatus query={query} />
      {query.data !== undefined && photos.length === 0 && (
        <Signpost icon={Camera} title={t('photos.empty')} message={t('photos.emptyMember')} />
      )}
      <PhotoMosaic photos={photos} album={{ userId }} />
      <MoreButton query={query} />
    </>
  );
}
