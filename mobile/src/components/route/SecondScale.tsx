import { type Graded, onScale } from '@cengia/core/grades';
import type { ReactNode } from 'react';

import { Text } from '@/src/components/ui/Text';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';

interface Props {
  grade: Graded;
  colour: string;
}

/** The line under a K that gives it on the chosen scale. Like a tile, it keeps its size. */
export function SecondScale({ grade, colour }: Props): ReactNode {
  const scale = useGradeScale();
  if (!scale) return null;

  return (
    <Text
      variant="figure"
      allowFontScaling={false}
      className="text-[10px] leading-[13px] tracking-[-0.6px]"
      style={{ color: colour }}
    >
      {onScale(grade, scale)}
    </Text>
  );
}
