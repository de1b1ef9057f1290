import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/src/components/ui/Icon';

interface Props {
  onPickUp: () => void;
  onPull: (pulled: number) => void;
  onDrop: () => void;
}

export function DragHandle({ onPickUp, onPull, onDrop }: Props): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    // Takes the touch before the list can scroll with it.
    .minDistance(0)
    .onBegin(onPickUp)
    .onUpdate(({ translationY }) => onPull(translationY))
    .onFinalize(onDrop);

  return (
    <GestureDetector gesture={pan}>
      <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
        <Icon as={GripVertical} tone="faint" />
      </View>
    </GestureDetector>
  );
}
