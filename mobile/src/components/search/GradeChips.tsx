import { GRADES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SecondScale } from '@/src/components/route/SecondScale';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { toggleFilter, useFinder } from '@/src/store/finder';
import { gradeColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

/** A chosen grade takes the colour of its markers. */
export function GradeChips(): ReactNode {
  const grades = useFinder(({ filters }) => filters.grades);
  const { faint } = usePalette();

  return (
    <View className="flex-row gap-1">
      {GRADES.map((grade) => {
        const chosen = grades.includes(grade);
        const { fill, text } = gradeColours[grade];

        return (
          <Touch
            key={grade}
            role="checkbox"
            aria-checked={chosen}
            className="min-h-11 flex-1 items-center justify-center rounded-full border border-line bg-card"
            style={chosen && { backgroundColor: fill, borderColor: fill }}
            onPress={() => toggleFilter('grades', grade)}
          >
            <Text
              variant={chosen ? 'figure' : 'digits'}
              className="text-[14px] leading-[19px]"
              style={chosen && { color: text }}
            >
              {`K${grade}`}
            </Text>
            <SecondScale grade={grade} colour={chosen ? text : faint} />
          </Touch>
        );
      })}
    </View>
  );
}
