import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openPhoto } from '@/src/components/photos/album';
import { PhotoTile } from '@/src/components/photos/PhotoTile';
import { Text } from '@/src/components/ui/Text';
import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';

interface Props {
  checkInId: string;
  photos: ShownPhoto[];
}

/** A check-in's first photo, which opens them all. */
export function EntryPhotos({ checkInId, photos: [first, ...others] }: Props): ReactNode {
  if (!first) return null;

  return (
    <View className="absolute right-0 top-2 w-11">
      <PhotoTile photo={first} shape="small" onPress={() => openPhoto(first.id, { checkInId })} />
      {others.length > 0 && (
        <View className="pointer-events-none absolute bottom-0.5 right-0.5 rounded bg-card px-1">
          <Text variant="digits" allowFontScaling={false} className="text-[10px] leading-[14px]">
            {`+${others.length}`}
          </Text>
        </View>
      )}
    </View>
  );
}
