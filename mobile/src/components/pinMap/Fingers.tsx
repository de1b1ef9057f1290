import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { dragged, magnified, type Point, type View as MapView } from '@/src/lib/map/view';

/** A finger that strays further than this is dragging. */
const TAP_SLACK = 8;

// No class gives `box-none`, which lets a tap reach the credits of the tiles below.
const styles = StyleSheet.create({ idle: { pointerEvents: 'box-none' } });

interface Props {
  movable: boolean;
  onMove: (change: (view: MapView) => MapView) => void;
  onTap?: (point: Point) => void;
  children: ReactNode;
}

/** Lets fingers drag, pinch and tap a paper map. */
export function Fingers({ movable, onMove, onTap, children }: Props): ReactNode {
  // A browser would not scroll the page under any detector, even an idle one.
  if (!movable && !onTap)
    return <View style={[StyleSheet.absoluteFill, styles.idle]}>{children}</View>;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(movable)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => onMove((view) => dragged(view, { x, y })));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(movable)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      onMove((view) => magnified(view, scaleChange, { x, y })),
    );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .maxDistance(TAP_SLACK)
    .onStart(({ x, y }) => onTap?.({ x, y }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
