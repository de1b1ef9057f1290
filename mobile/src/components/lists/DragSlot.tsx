import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { RowDrag } from '@/src/utils/rowDrag';

const SLIDE = LinearTransition.duration(200);
const LIFTED = { transform: [{ scale: 1.02 }] };
const DIMMED = { opacity: 0.8 };

interface Props {
  drag: RowDrag;
  id: string;
  index: number;
  children: ReactNode;
}

/** Carries a row: under the finger while it is held, and out of the way of one that is. */
export function DragSlot({ drag, id, index, children }: Props): ReactNode {
  const heldId = useStore(drag.arrangement, (now) => now?.heldId);
  const shift = useStore(drag.arrangement, (now) => now?.shifts[index] ?? 0);
  const held = heldId === id;

  return (
    // With `top` and not a transform, a row that made way is already where the new order puts it.
    <Animated.View layout={held ? undefined : SLIDE} style={{ top: shift, zIndex: held ? 1 : 0 }}>
      <View
        // A view that is flattened only at rest would move the handle to a new parent in mid-touch.
        collapsable={false}
        className="pb-2"
        style={heldId !== undefined && (held ? LIFTED : DIMMED)}
        onLayout={({ nativeEvent }) => drag.measureRow(id, nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Animated.View>
  );
}
