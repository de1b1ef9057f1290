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
  const { photos } = useGallery(route.id);

  const best =
    photos.find(({ featured }) => featured) ?? photos.find(({ status }) => status === 'visible');
  if (!best) return null;

  return (
    <Touch
      className="absolute inset-0"
      aria-label={t('photos.header', { name: best.author.displayName })}
      onPress={() => openPhoto(best.id, { routeId: route.id })}
    >
      <PhotoImage photo={best} size="full" />
      {/* Keeps the clock legible, whatever the photo holds. */}
      <View className="bg-paper opacity-60" style={{ height: statusBarHeight }} />
    </Touch>
  );
}
