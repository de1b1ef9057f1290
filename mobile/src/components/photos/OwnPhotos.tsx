import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPhotos } from '../../hooks/usePhotos';
import { Button } from '../ui/Button';
import { Signpost } from '../ui/Signpost';
import { PhotoMosaic } from './PhotoMosaic';

const SHOWN_AT_ONCE = 48;

export function OwnPhotos(): ReactNode {
  const { t } = useTranslation();
  const photos = useOwnPhotos();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);

  if (!photos) return null;

  if (photos.length === 0) {
    return (
      <Signpost icon={Camera} title={t('photos.empty')} message={t('photos.emptyOwn')}>
        <Button label={t('common.findRoute')} onPress={() => router.navigate('/')} />
      </Signpost>
    );
  }

  return (
    <>
      <PhotoMosaic photos={photos.slice(0, shown)} album={{}} />
      {photos.length > shown && (
        <Button
          kind="quiet"
          label={t('common.showMore')}
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </>
  );
}
