import { type Graded, onScale } from '@cengia/core/grades';
import type { ReactNode } from 'react';

import { Text } from '@/src/components/ui/Text';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';

interface Props {
  grade: Graded;
  colour: string;
  size?: number;
}

/** The line under a K that gives it on the chosen scale. Like a tile, it keeps its size. */
export function SecondScale({ grade, colour, size = 10 }: Props): ReactNode {
  const scale = useGradeScale();
  if (!scale) return null;

  return (
    <Text
      variant="figure"
      allowFontScaling={false}
      style={{ color: colour, fontSize: size, lineHeight: size * 1.25, letterSpacing: -0.4 }}
    >
      {onScale(grade, scale)}
    </Text>
  );
}
