import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Text } from './Text';

const ICON_STYLE = { width: 44, height: 44, borderRadius: 10 };

/** The app's icon beside its name. */
export function Wordmark(): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Image aria-hidden source={require('@/assets/icon-small.png')} style={ICON_STYLE} />
      <Text variant="title">Cengia</Text>
    </View>
  );
}
