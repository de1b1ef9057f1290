import type { MediaSize } from '@cengia/core/photos';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';

import { PhotoImage, type PhotoSource } from './PhotoImage';

interface Props {
  photo: PhotoSource;
  size?: MediaSize;
}

/** A cropped photo that fills its parent, or a quiet blank where the picture cannot be had. */
export function PhotoFrame({ photo, size = 'thumb' }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center overflow-hidden rounded-lg bg-well"
    >
      <Icon as={ImageIcon} tone="faint" />
      <PhotoImage photo={photo} size={size} />
    </View>
  );
}
