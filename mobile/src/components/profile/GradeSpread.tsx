import { type Grade, GRADES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { gradeColours } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** How many of the climbed routes have each grade. */
export function GradeSpread({ climbed }: { climbed: { difficulty: Grade }[] }): ReactNode {
  const { t } = useTranslation();
  if (climbed.length === 0) return null;

  const counts = GRADES.map((grade) => ({
    grade,
    count: climbed.filter(({ difficulty }) => difficulty === grade).length,
  }));

  return (
    <Card className="gap-2">
      <Text role="heading" variant="label">
        {t('profile.byGrade')}
      </Text>

      <View className="flex-row flex-wrap gap-0.5">
        {counts
          .filter(({ count }) => count > 0)
          .map(({ grade, count }) => (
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
            </View>
          ))}
      </View>
    </Card>
  );
}
