import { progressOf } from '@cengia/core/underway';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Segments } from '@/src/components/ui/Segments';
import type { Underway } from '@/src/hooks/day/useRunningDay';
import { useFix } from '@/src/hooks/map/useFix';
import { useToldHome } from '@/src/hooks/outings/useToldHome';
import { useNow } from '@/src/hooks/time/useNow';
import { useInSight } from '@/src/hooks/ui/useInSight';

import { DayDetails } from './DayDetails';
import { DayHeader } from './DayHeader';
import { DayMap } from './DayMap';
import { ExpectedCard } from './ExpectedCard';
import { FixLine, FixTrouble } from './FixLine';
import { MarkButtons } from './MarkButtons';
import { StageBar } from './StageBar';
import { StageCard } from './StageCard';
import { TimeToSpare, TimeWarnings } from './TimeWarnings';

const VIEWS = ['stage', 'map'] as const;
const ROOMY_SCREEN = 700;

function KeepAwake(): ReactNode {
  // A browser may refuse the lock, and Android may have ended the activity that held it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return null;
}

/** One screen for gloves and glare. It needs no signal. */
export function UnderwayScreen(underway: Underway): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [view, setView] = useState<(typeof VIEWS)[number]>('stage');
  const { height, fontScale } = useWindowDimensions();
  const inSight = useInSight();
  const now = useNow();
  const fix = useFix();

  const { day, timetable } = underway;
  const progress = progressOf(day, timetable, { now, told: useToldHome(day) });
  const { next, route } = progress;
  // The other view has the same times, and the map needs the room more.
  const hasRoom = height / fontScale >= ROOMY_SCREEN;
  const hasPointer = next === 1 && route.startKnown;

  const fixLine = <FixLine {...fix} now={now} />;
  const expected = <ExpectedCard progress={progress} position={fix.position} now={now} />;

  return (
    <View className="flex-1 bg-paper" style={{ paddingTop: top, paddingBottom: bottom }}>
      {inSight && <KeepAwake />}

      <View className="gap-2.5 px-4 py-2.5">
        <DayHeader {...underway} progress={progress} now={now} />
        <StageBar {...underway} progress={progress} />
        <Segments
          options={VIEWS}
          labelOf={(name) => t(`day.view.${name === 'stage' && hasPointer ? 'pointer' : name}`)}
          value={view}
          onChange={setView}
        />
      </View>

      {view === 'stage' ? (
        <ScrollView key={next} contentContainerClassName="gap-2.5 px-4 pb-4">
          <TimeWarnings progress={progress} />
          <StageCard {...underway} progress={progress} position={fix.position} now={now}>
            {fixLine}
          </StageCard>
          {expected}
          <FixTrouble {...fix} />
          <TimeToSpare progress={progress} />
          <DayDetails {...underway} progress={progress} now={now} />
        </ScrollView>
      ) : (
        <View className="flex-1 gap-2.5 overflow-hidden px-4">
          <TimeWarnings progress={progress} most={1} />
          <DayMap route={route} position={fix.position} />
          {fixLine}
          {hasRoom && expected}
        </View>
      )}

      <MarkButtons {...underway} next={next} />
    </View>
  );
}
