import type { Grade } from '@cengia/core/routes';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { Icon } from '@/src/components/ui/Icon';

/** A grade's tile, or a blank one for a route whose grade is not known. */
export function OptionalGrade({
  grade,
  size = 40,
}: {
  grade: Grade | null;
  size?: number;
}): ReactNode {
  if (grade) return <GradeTile grade={grade} size={size} />;

  return (
    <View
      className="items-center justify-center bg-well"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Icon as={Mountain} tone="faint" size={size / 2} />
    </View>
  );
}
