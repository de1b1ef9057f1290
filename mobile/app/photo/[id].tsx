import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { AlbumName } from '@/src/components/photos/album';
import { PhotoScreen } from '@/src/components/photos/PhotoScreen';

export default function PhotoPage(): ReactNode {
  const { id, ...album } = useLocalSearchParams<Record<'id' | keyof AlbumName, string>>();

  return <PhotoScreen id={id} album={album} />;
}
