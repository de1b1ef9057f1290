import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

interface Props {
  count?: number;
  height?: number;
}

/** Pulsing blanks in the shape of the cards that are loading. */
export function Placeholders({ count = 3, height = 68 }: Props): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <View className="gap-2.5">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="rounded-xl bg-well" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
