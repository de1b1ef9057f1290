import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
