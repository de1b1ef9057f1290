import type { Photo } from '@cengia/core/photos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoteStatus } from '@/src/components/ui/Remote';
import { useGuardedPhoto } from '@/src/hooks/photos/useGuardedPhoto';

interface Props {
  photo: Pick<Photo, 'mediaId' | 'width' | 'height'>;
}

/** A photo that may be hidden. It is fetched with the moderator's sign-in, and kept on no disk. */
export function ReportedPhoto({ photo: { mediaId, width, height } }: Props): ReactNode {
  const { t } = useTranslation();
  const file = useGuardedPhoto(mediaId, 'full');

  if (!file.data) return <RemoteStatus query={file} />;

  return (
    <View
      className="w-full overflow-hidden rounded-lg bg-well"
      style={{ aspectRatio: Math.min(2, Math.max(1, width / height)) }}
    >
      <Image
        accessible
        accessibilityLabel={t('photos.reported')}
        source={file.data}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
