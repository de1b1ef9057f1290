import { type DayStage, stagesOf } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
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

function Stage({ name, time, climbM, lengthM }: DayStage): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { contour } = usePalette();
  if (!time) return null;

  const label = t(`guide.stage.${name}`);
  const backgroundColor = name === 'ferrata' ? diagramColours.cable : contour;

  return (
    <View role="group" aria-label={label} className="grow">
      <View className="flex-row items-center gap-1.5">
        <View className="h-2 w-2 rounded-sm" style={{ backgroundColor }} />
        <Text variant="label">{label}</Text>
      </View>
      <Text variant="figure" className="text-[16px] leading-[23px]">
        {format.timeOnRoute(time)}
      </Text>
      {climbM !== null && (
        <Text variant="digits" tone="faint">
          {(climbM < 0 ? '−' : '+') + format.metres(Math.abs(climbM))}
        </Text>
      )}
      {lengthM !== null && (
        <Text variant="digits" tone="faint">
          {/* Metres would read as one more height. */}
          {`${format.number(lengthM / 1000, lengthM < 100 ? 2 : 1)}\u00A0km`}
        </Text>
      )}
    </View>
  );
}

/** The day's stages, where more is known than the ferrata's own time. */
export function DayCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  if (route.approachMin === null && route.descentMin === null) return null;

  const stages = stagesOf(route);
  const estimated =
    route.estimated.includes('dayMin') || stages.some(({ time }) => time?.estimated);

  return (
    <Card className="gap-1">
      <Text role="heading" variant="label">
        {t('guide.title')}
      </Text>
      <DaySketch route={route} />
      <View className="flex-row flex-wrap gap-x-1 gap-y-2 pt-1.5">
        {stages.map((stage) => (
          <Stage key={stage.name} {...stage} />
        ))}
      </View>
      <OriginsLink route={route} text={t(`guide.times.${estimated ? 'estimated' : 'reported'}`)} />
    </Card>
  );
}
