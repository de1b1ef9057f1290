import type { Stop, Timetable } from '@cengia/core/plan';
import { isInSeason, type Route } from '@cengia/core/routes';
import { seasonText } from '@cengia/core/wording';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coffee from 'lucide-react-native/icons/coffee';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Note } from '@/src/components/ui/Note';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { stopText, stopTimeText } from '@/src/lib/i18n/planText';

import { BreakLink, StartLink } from './ClockValues';
import { type Planning, StageRow } from './StageRow';
import { StopRow } from './StopRow';
import { WallSunNote } from './WallSunNote';

/** What bears on a route on that day. */
function RouteNotes({ route, date }: { route: Route; date: string }): ReactNode {
  const { t } = useTranslation();
  const [season] = seasonText(t, useFormat(), route);

  const isOff = route.season && !isInSeason(route.season, date);
  const cautions = route.cautions.map((caution) => t(`guide.caution.${caution}`));

  return (
    <>
      <RouteWarnings route={route} on={date} />
      {cautions.length > 0 && <Note icon={Info} tone="rust" text={cautions.join(' · ')} />}
      {season && !isOff && <Note icon={CalendarRange} text={season} />}
    </>
  );
}

interface Props {
  timetable: Timetable;
  /** Shows the stages between the stops, and lets each time be changed where it stands. */
  onChange?: Planning['onChange'];
}

export function Stops({ timetable, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops, legs, date } = timetable;

  const planning = onChange && { timetable, onChange };
  const width = Math.max(...stops.map((stop) => stopTimeText(format, stop).length));

  function asideOf({ name, route, time }: Stop, index: number): ReactNode {
    const breakMin = legs[index]?.breakMin;
    const until = stops[index + 1]?.time ?? null;

    if (name === 'start')
      return <WallSunNote route={route} date={date} from={time} until={until} />;
    if (planning && name === 'from') return <StartLink {...planning} />;
    if (planning && name === 'exit') return <BreakLink {...planning} />;
    if (!breakMin) return null;

    return <Note icon={Coffee} text={t('timetable.break', { time: format.minutes(breakMin) })} />;
  }

  return (
    <View role="list" aria-label={t('timetable.title')}>
      {stops.map((stop, index) => (
        <StopRow
          key={stop.name + stop.route.id}
          {...stopText(t, timetable, stop)}
          time={stopTimeText(format, stop).padStart(width, '\u00A0')}
          onwards={legs[index] && (stop.name === 'start' ? 'cable' : 'walk')}
          aside={asideOf(stop, index)}
        >
          {stop.name === 'start' && <RouteNotes route={stop.route} date={date} />}
          {planning && legs[index] && <StageRow {...planning} leg={legs[index]} />}
        </StopRow>
      ))}
    </View>
  );
}
