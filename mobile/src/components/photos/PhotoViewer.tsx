import type { Size } from '@cengia/core/photos';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { palettes } from '@/src/theme/tokens';
import { goBack } from '@/src/utils/goBack';

import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { ViewerControls } from './ViewerControls';

function closeOnSwipeDown(direction: SwipeDirection): void {
  if (direction === 'down') goBack();
}

/** The thumbnail is on the phone already, and stands in while one bar brings the whole photo. */
function Slide({ photo, stage }: { photo: ShownPhoto; stage: Size }): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('photos.by', { name: photo.author.displayName })}
      style={fitContainer(photo.width / photo.height, stage)}
    >
      <PhotoFrame photo={photo} />
      <PhotoImage photo={photo} size="full" />
    </View>
  );
}

interface Props {
  photos: ShownPhoto[];
  /** The album goes on beyond these. */
  hasMore?: boolean;
  current: ShownPhoto;
  onTurn: (index: number) => void;
}

/** Swipe to turn, pinch or tap twice to zoom, and tap once to clear the controls away. */
export function PhotoViewer({ photos, hasMore, current, onTurn }: Props): ReactNode {
  const focused = useIsFocused();
  const gallery = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<Size>(useWindowDimensions());
  const [bare, setBare] = useState(false);

  // The gallery keeps the first `onIndexChange` that it is given, so that one only sets state.
  const [index, setIndex] = useState(photos.indexOf(current));
  const announceTurn = useEffectEvent(onTurn);
  useEffect(() => announceTurn(index), [index]);

  return (
    <View
      className="flex-1"
      style={{ backgroundColor: palettes.dark.paper }}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      {focused && <StatusBar style="light" />}

      <Gallery
        ref={gallery}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={(photo) => <Slide photo={photo} stage={stage} />}
        initialIndex={index}
        windowSize={3}
        gap={16}
        maxScale={4}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onSwipe={closeOnSwipeDown}
        onTap={() => setBare((before) => !before)}
      />

      {!bare && (
        <ViewerControls
          photo={current}
          index={index}
          loaded={photos.length}
          hasMore={hasMore}
          onTurnTo={(to) => gallery.current?.setIndex(to)}
        />
      )}
    </View>
  );
}
