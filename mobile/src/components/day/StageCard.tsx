import type { Progress } from '@cengia/core/underway';
import { ferrataDirections, startDirections, wayDownDirections } from '@cengia/core/wording';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlsoTaken } from '@/src/components/plan/AlsoTaken';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import type { Underway } from '@/src/hooks/day/useRunningDay';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { doubtsAbout } from '@/src/lib/emergency/readout';

import { DirectionLines } from './DirectionLines';
import { LargeMeasure } from './LargeMeasure';
import { Pointer, type Sighting } from './Pointer';

/** A phone's altitude is no finer than this. */
const HEIGHT_STEP_M = 10;

function Prose({ text }: { text: string }): ReactNode {
  return <Text className="text-[17px] leading-[24px]">{text}</Text>;
}

/** Only on a ferrata that climbs, and from a fix that can be trusted. */
function metresBelowExit({ route: { startAltM, exitAltM }, position, now }: Sighting): number {
  const climbs = exitAltM !== null && exitAltM > (startAltM ?? Infinity);
  if (!climbs || !position?.altitudeM || doubtsAbout(position, now).length > 0) return 0;

  return Math.ceil((exitAltM - position.altitudeM) / HEIGHT_STEP_M) * HEIGHT_STEP_M;
}

function WhatIsLeft({ metres, minutes }: { metres: number; minutes: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (metres <= 0 && minutes <= 0) return null;

  const figure = metres > 0 ? format.metres(metres) : format.minutes(minutes);

  return (
    <View className="-mt-2 pb-1">
      <LargeMeasure text={format.marked(figure, true)} />
      <Text variant="small" tone="faint" className="text-center">
        {t(metres > 0 ? 'day.belowExit' : 'day.timeLeft')}
      </Text>
    </View>
  );
}

interface Props extends Underway, Omit<Sighting, 'route'> {
  progress: Progress;
  /** Stands at its foot. */
  children: ReactNode;
}

/** Only the first approach has a pointer. From any exit, a straight line may lead over the wall. */
export function StageCard({ day, timetable, progress, children, ...fix }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { next, route, leftMin } = progress;

  const stage = day.turnedBackAt === null ? (timetable.legs[next - 1]?.name ?? 'back') : 'retreat';
  const hasPointer = stage === 'approach' && route.startKnown;
  const metres = stage === 'ferrata' ? metresBelowExit({ route, ...fix }) : 0;

  function guidance(): ReactNode {
    switch (stage) {
      case 'approach':
        if (hasPointer) return <Pointer route={route} {...fix} />;

        return <DirectionLines directions={startDirections(t, format, route)} />;
      case 'ferrata':
        return <DirectionLines directions={ferrataDirections(t, format, route)} />;
      case 'link':
        return <Prose text={t('day.ownWalk', { place: route.name })} />;
      case 'back':
        return (
          <>
            {!timetable.to.isGuides && <Prose text={t('day.ownWayDown')} />}
            <DirectionLines directions={wayDownDirections(t, route)} />
          </>
        );
      case 'retreat':
        return (
          <>
            <Prose text={t('day.retreat')} />
            {route.earlyExit && (
              <DirectionLines directions={{ earlyExit: t('directions.earlyExit') }} />
            )}
          </>
        );
    }
  }

  return (
    <Card className="gap-2">
      {!hasPointer && <Contours seed={route.id} />}
      <Text role="heading" variant="label" className="text-center">
        {t(`day.heading.${stage}`)}
      </Text>
      {!hasPointer && <WhatIsLeft metres={metres} minutes={leftMin} />}
      {stage !== 'back' && <RouteWarnings route={route} on={day.date} />}
      {guidance()}
      {stage === 'approach' && !hasPointer && <Note icon={Info} text={t('day.noPointer')} />}
      {(stage === 'back' || stage === 'link') && (
        <>
          <AlsoTaken timetable={timetable} />
          <Note icon={Info} text={t('day.overTheWall')} />
        </>
      )}
      {children}
    </Card>
  );
}
