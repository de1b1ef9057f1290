import type { Route } from '@cengia/core/routes';
import { stagesText, type StageText } from '@cengia/core/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { diagramColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

import { DaySketch } from './DaySketch';
import { OriginsLink } from './OriginsLink';

function Stage({ name, label, time, details }: StageText): ReactNode {
  const { contour } = usePalette();
  const backgroundColor = name === 'ferrata' ? diagramColours.cable : contour;

  return (
    <View role="group" aria-label={label} className="grow">
      <View className="flex-row items-center gap-1.5">
        <View className="h-2 w-2 rounded-sm" style={{ backgroundColor }} />
        <Text variant="label">{label}</Text>
      </View>
      <Text variant="figure" className="text-[16px] leading-[23px]">
        {time}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="digits" tone="faint">
          {detail}
        </Text>
      ))}
    </View>
  );
}

/** The day's stages, where more is known than the ferrata's own time. */
export function DayCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const day = stagesText(t, useFormat(), route);
  if (!day) return null;

  return (
    <Card className="gap-1">
      <Text role="heading" variant="label">
        {t('guide.title')}
      </Text>
      <DaySketch route={route} />
      <View className="flex-row flex-wrap gap-x-1 gap-y-2 pt-1.5">
        {day.stages.map((stage) => (
          <Stage key={stage.name} {...stage} />
        ))}
      </View>
      <OriginsLink route={route} text={day.caveat} />
    </Card>
  );
}
