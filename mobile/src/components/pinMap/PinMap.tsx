import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/src/lib/map/view';

import { type MapSubject, SizedMap } from './SizedMap';

export interface PinMapProps extends MapSubject {
  /** What a screen reader calls it. */
  label: string;
  /** With none, it fills its parent. */
  height?: number;
}

/** Pins, graded routes and lines: on tiles where those load, and else to scale on paper. */
export function PinMap({ label, height, ...subject }: PinMapProps): ReactNode {
  const [size, setSize] = useState<Size>();

  // A screen that lies behind another has no size, and must keep its view.
  function measure(layout: Size): void {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      role="group"
      aria-label={label}
      className={`overflow-hidden bg-paper ${height === undefined ? 'flex-1' : ''}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
    >
      {size && <SizedMap size={size} {...subject} />}
    </View>
  );
}
