import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touch } from '@/src/components/ui/Touch';
import { useGallery } from '@/src/hooks/photos/usePhotos';

import { openPhoto } from './album';
import { PhotoImage } from './PhotoImage';

/** The route's best photo. It covers the drawn scene, which stays where there is none. */
export function HeaderPhoto({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const statusBarHeight = useSafeAreaInsets().top;
  const { cover } = useGallery(route.id);
  if (!cover) return null;

  return (
    <Touch
      className="absolute inset-0"
      aria-label={t('photos.header', { name: cover.author.displayName })}
      onPress={() => openPhoto(cover.id, { routeId: route.id })}
    >
      <PhotoImage photo={cover} size="full" />
      {/* Keeps the clock legible, whatever the photo holds. */}
      <View className="bg-paper opacity-60" style={{ height: statusBarHeight }} />
    </Touch>
  );
}
