import type { Route } from '@cengia/core/routes';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { MoreButton, RemoteStatus } from '@/src/components/ui/Remote';
import { Signpost } from '@/src/components/ui/Signpost';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { type PickedPhoto, usePhotoPicker } from '@/src/hooks/photos/usePhotoPicker';
import { useGallery } from '@/src/hooks/photos/usePhotos';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Write } from '@/src/lib/sync/kinds';

import { PhotoMosaic } from './PhotoMosaic';

const PHOTOS_AT_ONCE = 10;

export function RouteGallery({ route: { id: routeId } }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const write = useWrite();
  const { photos, query } = useGallery(routeId);

  const isEmpty = query.data !== undefined && photos.length === 0;
  const invitation = isEmpty ? t('photos.addFirst') : t('photos.add');

  function upload(picked: PickedPhoto[]): Promise<boolean> {
    const uploads = picked.map((photo): Write => ({
      kind: 'uploadPhoto',
      payload: { ...photo, routeId, checkInId: null },
    }));

    return write(...uploads);
  }

  const screen = `/route/${routeId}?tab=gallery`;
  const { pick, preparing } = usePhotoPicker({ screen, onPicked: upload });

  const addButton = (
    <Button
      icon={ImagePlus}
      label={preparing ? t('photos.preparing') : invitation}
      disabled={preparing}
      onPress={() => asMember(t('photos.signInToAdd'), () => pick(PHOTOS_AT_ONCE))}
    />
  );

  return (
    <>
      <RemoteStatus query={query} />
      {isEmpty ? (
        <Signpost icon={Camera} title={t('photos.empty')} message={t('photos.emptyGallery')}>
          {addButton}
        </Signpost>
      ) : (
        addButton
      )}
      <PhotoMosaic photos={photos} album={{ routeId }} />
      <MoreButton query={query} />
    </>
  );
}
