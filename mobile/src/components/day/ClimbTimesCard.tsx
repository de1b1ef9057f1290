import { type ClimbTimes, durationsOf } from '@cengia/core/checkins';
import type { Leg, Timetable } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { legText } from '@/src/lib/i18n/planText';
import { diagramColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

interface TimedStage {
  leg: Leg;
  label: string;
  minutes: number;
  guide: string;
}

function StageTime({
  leg,
  label,
  minutes,
  guide,
  longest,
}: TimedStage & { longest: number }): ReactNode {
  const format = useFormat();
  const { contour } = usePalette();

  const backgroundColor = leg.name === 'ferrata' ? diagramColours.cable : contour;

  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="small" className="grow">
          {label}
        </Text>
        <Text variant="small" className="font-figure">
          {format.minutes(minutes)}
        </Text>
        <Text variant="digits" tone="faint">
          {guide}
        </Text>
      </View>
      <View
        className="h-1.5 min-w-1.5 rounded-full"
        style={{ backgroundColor, width: `${(minutes / longest) * 100}%` }}
      />
    </View>
  );
}

interface Props {
  timetable: Timetable;
  route: Route;
  times: ClimbTimes | null;
  /** How often the member has climbed the route, with this climb. */
  nth?: number;
}

/** How long a climb took, beside the guide's times. */
export function ClimbTimesCard({ timetable, route, times, nth = 1 }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { approachMin, ferrataMin, descentMin, totalMin } = durationsOf(times);
  const took = { approach: approachMin, ferrata: ferrataMin, link: null, back: descentMin };

  const stages = timetable.legs.flatMap((leg) => {
    const minutes = leg.routeId === route.id ? took[leg.name] : null;
    const guide = leg.guide ? t('dayEnd.guide', { time: format.timeOnRoute(leg.guide) }) : '';

    return minutes === null ? [] : { leg, minutes, guide, label: legText(t, timetable, leg).label };
  });
  // Padded to one length, the guide's times line up at any size of text.
  const width = Math.max(...stages.map(({ guide }) => guide.length));
  const longest = Math.max(1, ...stages.map(({ minutes }) => minutes));

  const figures = [
    ['total', totalMin === null ? null : format.minutes(totalMin)],
    times?.setOff ? (['setOff', times.setOff] as const) : (['atCable', times?.atCable] as const),
    times?.back ? (['back', times.back] as const) : (['atExit', times?.atExit] as const),
  ] as const;

  return (
    <Card className="gap-2">
      <Contours seed={route.id} />
      <View className="flex-row items-center gap-3">
        <GradeTile grade={route} />
        <View className="flex-1">
          <Text variant="name">{route.name}</Text>
          <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
            {format.day(timetable.date, 'withWeekday')}
            {nth > 1 && ` · ${t('logbook.nthTime', { nth })}`}
          </Text>
        </View>
      </View>

      <Figures>
        {figures.map(
          ([name, value]) =>
            value && <Figure key={name} label={t(`dayEnd.figure.${name}`)} value={value} />,
        )}
      </Figures>

      {stages.map((stage) => (
        <StageTime
          key={stage.leg.name}
          {...stage}
          guide={stage.guide.padStart(width, '\u00A0')}
          longest={longest}
        />
      ))}
    </Card>
  );
}
