import type { Grade } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { gradeColours } from '@/src/theme/tokens';

export function GradeTile({ grade, size = 40 }: { grade: Grade; size?: number }): ReactNode {
  const { fill, text } = gradeColours[grade];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: fill }}
    >
      <Text
        variant="figure"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.38 }}
      >
        {`K${grade}`}
      </Text>
    </View>
  );
}
