import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';

import { type AlbumName, openPhoto } from './album';
import { PhotoTile } from './PhotoTile';

const WIDTHS = { wide: 'w-full', square: 'w-[33.33%]' };

const SQUARES_IN_A_ROW = 3;

/** For a list that draws only the rows in view, each as a mosaic of its own. */
export function inRows(photos: ShownPhoto[]): ShownPhoto[][] {
  return Array.from({ length: Math.ceil(photos.length / SQUARES_IN_A_ROW) }, (_, row) =>
    photos.slice(row * SQUARES_IN_A_ROW, (row + 1) * SQUARES_IN_A_ROW),
  );
}

export function MosaicGap(): ReactNode {
  return <View className="h-1" />;
}

interface Props {
  photos: ShownPhoto[];
  album: AlbumName;
}

/** Tiles that open the viewer. A featured photo that leads gets a row to itself. */
export function PhotoMosaic({ photos, album }: Props): ReactNode {
  if (photos.length === 0) return null;

  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {photos.map((photo, index) => {
        const shape = index === 0 && photo.featured ? 'wide' : 'square';

        return (
          <View key={photo.id} className={`p-0.5 ${WIDTHS[shape]}`}>
            <PhotoTile photo={photo} shape={shape} onPress={() => openPhoto(photo.id, album)} />
          </View>
        );
      })}
    </View>
  );
}
