import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { inRows, MosaicGap, PhotoMosaic } from '@/src/components/photos/PhotoMosaic';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { Signpost } from '@/src/components/ui/Signpost';
import { useOwnPhotos } from '@/src/hooks/photos/usePhotos';
import { useOnline } from '@/src/hooks/runtime/useOnline';

export function OwnPhotos(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const photos = useOwnPhotos();

  if (photos?.length === 0) {
    return (
      <Signpost icon={Camera} title={t('photos.empty')} message={t('photos.emptyOwn')}>
        <Button label={t('common.findRoute')} onPress={() => router.navigate('/')} />
      </Signpost>
    );
  }

  return (
    <CardList
      data={photos && inRows(photos)}
      renderItem={({ item }) => <PhotoMosaic photos={item} album={{}} />}
      ItemSeparatorComponent={MosaicGap}
      ListHeaderComponent={
        online ? null : (
          <View className="pb-3">
            <Banner icon={CloudOff} title={t('common.offline')} />
          </View>
        )
      }
    />
  );
}
