import type { Graded } from '@cengia/core/grades';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeTile, useTileSize } from '@/src/components/route/GradeTile';
import { Icon } from '@/src/components/ui/Icon';

interface Props {
  grade?: Graded | null;
  size?: number;
}

/** A grade's tile, or a blank one for a route whose grade is not known. */
export function OptionalGrade({ grade, size: wanted }: Props): ReactNode {
  const size = useTileSize(wanted);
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
