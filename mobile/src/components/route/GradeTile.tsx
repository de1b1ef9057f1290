import { type Graded, kOf } from '@cengia/core/grades';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';
import { gradeColours } from '@/src/theme/tokens';

import { SecondScale } from './SecondScale';

const USUAL_SIZE = 40;

/** A second scale cannot be read on a tile that is smaller than usual. */
export function useTileSize(wanted = USUAL_SIZE): number {
  return useGradeScale() ? Math.max(wanted, USUAL_SIZE) : wanted;
}

interface Props {
  /** Give the route where there is one, so that its source's own grade can show. */
  grade: Graded;
  size?: number;
}

export function GradeTile({ grade, size: wanted }: Props): ReactNode {
  const size = useTileSize(wanted);
  const { fill, text } = gradeColours[kOf(grade)];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: fill }}
    >
      <Text
        variant="figure"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.38, lineHeight: size * 0.46 }}
      >
        {`K${kOf(grade)}`}
      </Text>
      <SecondScale grade={grade} colour={text} />
    </View>
  );
}
