import type { GradeCount } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SecondScale } from '@/src/components/route/SecondScale';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { gradeColours } from '@/src/theme/tokens';

/** How many of the climbed routes have each grade. */
export function GradeSpread({ counts }: { counts: GradeCount[] }): ReactNode {
  const { t } = useTranslation();
  if (counts.length === 0) return null;

  return (
    <Card className="gap-2">
      <Text role="heading" variant="label">
        {t('profile.byGrade')}
      </Text>

      <View className="flex-row flex-wrap gap-0.5">
        {counts.map(({ grade, count }) => (
          <View
            key={grade}
            className="items-center rounded px-1 py-1.5"
            style={{ flexGrow: count, backgroundColor: gradeColours[grade].fill }}
          >
            <Text
              variant="digits"
              className="font-figure"
              style={{ color: gradeColours[grade].text }}
            >
              {`K${grade}·${count}`}
            </Text>
            <SecondScale grade={grade} colour={gradeColours[grade].text} />
          </View>
        ))}
      </View>
    </Card>
  );
}
