import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '@/src/components/ui/IconButton';
import type { Box } from '@/src/lib/map/lettering';
import type { Size } from '@/src/lib/map/view';

/** A button with the gap beside it. */
const PITCH = 52;

/** The corner that so many buttons take. */
export function buttonsBox({ width, height }: Size, count: number): Box {
  return { x: width - PITCH, y: height - count * PITCH, width: PITCH, height: count * PITCH };
}

export function FloatingButtons({ buttons }: { buttons: IconButtonProps[] }): ReactNode {
  return (
    <View className="absolute bottom-2 right-2 gap-2">
      {buttons.map((button) => (
        <IconButton key={button.label} floating {...button} />
      ))}
    </View>
  );
}
