import type { Stop, Timetable } from '@cengia/core/plan';
import { isInSeason, type Route } from '@cengia/core/routes';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Note } from '@/src/components/ui/Note';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { stopText, stopTimeText } from '@/src/lib/i18n/planText';

import { StopRow } from './StopRow';
import { WallSunNote } from './WallSunNote';

function SeasonNote({ route: { season }, date }: { route: Route; date: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAllYear = season && (season.until % 12) + 1 === season.from;
  if (!season || isAllYear) return null;

  const ends = new Set([season.from, season.until]);
  const months = [...ends].map((month) => format.month(month)).join('–');

  return isInSeason(season, date) ? (
    <Note icon={CalendarRange} text={t('guide.season', { months })} />
  ) : (
    <Note icon={CalendarRange} tone="rust" text={t('timetable.outOfSeason', { months })} />
  );
}

export function Stops({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops, legs, date } = timetable;

  const width = Math.max(...stops.map((stop) => stopTimeText(format, stop).length));

  function asideOf({ name, route, time }: Stop, index: number): ReactNode {
    const breakMin = legs[index]?.breakMin;
    const until = stops[index + 1]?.time ?? null;

    if (name === 'start')
      return <WallSunNote route={route} date={date} from={time} until={until} />;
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
          {stop.name === 'start' && (
            <>
              <RouteWarnings route={stop.route} on={date} />
              <SeasonNote route={stop.route} date={date} />
            </>
          )}
        </StopRow>
      ))}
    </View>
  );
}
