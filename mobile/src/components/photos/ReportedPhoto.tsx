import { type Photo, photoApi } from '@cengia/core/photos';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoteStatus } from '@/src/components/ui/Remote';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { CallApi } from '@/src/lib/api/client';
import { REMOTE } from '@/src/lib/api/queries';

async function download(call: CallApi, mediaId: string): Promise<string> {
  const input = { params: { mediaId }, query: {} };
  const file = (await call(photoApi.file, input, { responseType: 'blob' })) as Blob;

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
}

interface Props {
  photo: Pick<Photo, 'mediaId' | 'width' | 'height'>;
}

/** A photo that may be hidden. It is fetched with the moderator's sign-in, and kept on no disk. */
export function ReportedPhoto({ photo: { mediaId, width, height } }: Props): ReactNode {
  const { t } = useTranslation();
  const { call } = useRuntime();

  const file = useQuery({
    queryKey: [REMOTE, photoApi.file.path, mediaId],
    queryFn: () => download(call, mediaId),
    staleTime: 'static',
  });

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
