import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MOST_SHOWN = 9;

/** A count on its parent's top right corner. It is not read aloud, and zero is not shown. */
export function CountBubble({ count }: { count: number }): ReactNode {
  if (count === 0) return null;

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-pine px-1"
    >
      <Text variant="digits" tone="inverse" className="font-figure" allowFontScaling={false}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
