import { ferrataText, startText, wayDownText } from '@cengia/core/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlsoTaken } from '@/src/components/plan/AlsoTaken';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import type { Underway } from '@/src/hooks/day/useRunningDay';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { doubtsAbout } from '@/src/lib/emergency/readout';

import { LargeMeasure } from './LargeMeasure';
import { Pointer, type Sighting } from './Pointer';

/** A phone's altitude is no finer than this. */
const HEIGHT_STEP_M = 10;

function Prose({ text }: { text: string }): ReactNode {
  return <Text className="text-[18px] leading-[26px]">{text}</Text>;
}

function HeightToExit({ route: { startAltM, exitAltM }, position, now }: Sighting): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const climbs = exitAltM !== null && exitAltM > (startAltM ?? Infinity);
  if (!climbs || !position?.altitudeM || doubtsAbout(position, now).length > 0) return null;

  const metres = Math.ceil((exitAltM - position.altitudeM) / HEIGHT_STEP_M) * HEIGHT_STEP_M;
  if (metres <= 0) return null;

  return (
    <View>
      <LargeMeasure text={format.marked(format.metres(metres), true)} />
      <Text variant="small" tone="faint" className="text-center">
        {t('day.belowExit')}
      </Text>
    </View>
  );
}

interface Props extends Underway, Sighting {
  next: number;
  /** Stands at its foot. */
  children: ReactNode;
}

/** Only the first approach has a pointer. From any exit, a straight line may lead over the wall. */
export function StageCard({ day, timetable, next, route, children, ...fix }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const stage = day.turnedBackAt === null ? (timetable.legs[next - 1]?.name ?? 'back') : 'retreat';

  function guidance(): ReactNode {
    switch (stage) {
      case 'approach':
        if (route.startKnown) return <Pointer route={route} {...fix} />;

        return <Prose text={`${t('day.noPointer')} ${startText(t, format, route)}`} />;
      case 'ferrata':
        return (
          <>
            <HeightToExit route={route} {...fix} />
            <Prose text={ferrataText(t, format, route)} />
          </>
        );
      case 'link':
        return <Prose text={t('day.ownWalk', { place: route.name })} />;
      case 'back':
        if (timetable.to.isGuides) return <Prose text={wayDownText(t, route)} />;

        return (
          <>
            <Prose text={t('day.ownWayDown')} />
            <Prose text={wayDownText(t, route)} />
          </>
        );
      case 'retreat':
        return (
          <>
            <Prose text={t('day.retreat')} />
            {route.earlyExit && <Prose text={t('directions.earlyExit')} />}
          </>
        );
    }
  }

  return (
    <Card className="gap-2">
      <Text role="heading" variant="label" className="text-center">
        {t(`day.heading.${stage}`)}
      </Text>
      {stage !== 'back' && <RouteWarnings route={route} on={day.date} />}
      {guidance()}
      {(stage === 'back' || stage === 'link') && (
        <>
          <AlsoTaken timetable={timetable} />
          <Text variant="small" tone="faint">
            {t('day.overTheWall')}
          </Text>
        </>
      )}
      {children}
    </Card>
  );
}
