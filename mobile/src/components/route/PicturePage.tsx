import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/src/components/ui/Text';

import { ScrollToContext } from './LinkTarget';

const PICTURE_HEIGHT = 190;

/** The title bar, the content's overlap with the picture, and a gap. */
const ABOVE_A_SECTION = 64 + 36 + 12;

/** The scroll offsets between which the title bar fades in. */
const BAR_APPEARS = [70, 120];

interface Props {
  title: string;
  picture: ReactNode;
  /** Buttons that stay at the top. */
  start: ReactNode;
  end: ReactNode;
  children: ReactNode;
}

/** A page under a picture. A title bar fades in as the picture scrolls away. */
export function PicturePage({ title, picture, start, end, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));
  const fadeIn = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), BAR_APPEARS, [0, 1], 'clamp'),
  }));

  function scrollTo(y: number): void {
    scroller.current?.scrollTo({ y: PICTURE_HEIGHT + y - ABOVE_A_SECTION, animated: false });
  }

  return (
    <View className="flex-1 bg-paper">
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeIn]}>
          <View className="flex-1 justify-end border-b border-line bg-paper">
            <View className="h-16 justify-center pl-[72px] pr-[172px]">
              <Text variant="name" numberOfLines={1}>
                {title}
              </Text>
            </View>
          </View>
        </Animated.View>
        <View className="h-16 flex-row items-center justify-between px-4">
          {start}
          {end}
        </View>
      </View>

      <Animated.ScrollView ref={scroller} onScroll={onScroll}>
        <View style={{ height: PICTURE_HEIGHT + insets.top }}>{picture}</View>
        <View className="-mt-9 gap-3 px-4" style={{ paddingBottom: insets.bottom + 24 }}>
          <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
        </View>
      </Animated.ScrollView>
    </View>
  );
}
