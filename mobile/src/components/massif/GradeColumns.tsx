import { type Grade, GRADES, type Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SecondScale } from '@/src/components/route/SecondScale';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { gradeColours, palettes } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const HIGHEST = 68;
const LOWEST = 8;

const PEAK = 'M0 100 L20 48 L28 56 L50 0 L68 44 L76 38 L100 100 Z';
const LIT_FACE = 'M0 100 L20 48 L28 56 L50 0 L46 42 L56 66 L48 100 Z';

function Peak({ grade, height }: { grade: Grade; height: number }): ReactNode {
  return (
    <Svg width="100%" height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Path d={PEAK} fill={gradeColours[grade].fill} />
      <Path d={LIT_FACE} fill={palettes.light.inverse} opacity={0.24} />
    </Svg>
  );
}

interface Props {
  routes: Route[];
  chosen: Grade | null;
  onChoose: (grade: Grade | null) => void;
}

/** A peak for each grade, as high as it has routes. A tap chooses one, and a second lets it go. */
export function GradeColumns({ routes, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { faint } = usePalette();

  const columns = GRADES.map((grade) => ({
    grade,
    count: routes.filter(({ difficulty }) => difficulty === grade).length,
  }));
  const most = Math.max(...columns.map(({ count }) => count));

  return (
    <Card className="gap-1 px-2 pb-2">
      <Text role="heading" variant="label" className="px-1.5">
        {t('massif.grades')}
      </Text>

      <View className="flex-row">
        {columns.map(({ grade, count }) => (
          <Touch
            key={grade}
            role="checkbox"
            aria-checked={grade === chosen}
            aria-label={t('massif.ofGrade', { grade, count })}
            disabled={count === 0}
            className={`flex-1 items-center justify-end rounded-lg py-1.5 ${grade === chosen ? 'bg-well' : 'bg-card'}`}
            onPress={() => onChoose(grade === chosen ? null : grade)}
          >
            {count > 0 && (
              <>
                <Text variant="digits">{count}</Text>
                <Peak grade={grade} height={Math.max((count / most) * HIGHEST, LOWEST)} />
              </>
            )}
            <View className="mb-1 h-px self-stretch bg-line" />
            <Text variant="figure" className="text-[14px] leading-[19px]">{`K${grade}`}</Text>
            <SecondScale grade={grade} colour={faint} />
          </Touch>
        ))}
      </View>
    </Card>
  );
}
