import { mayLieUnderSnow, type Timetable } from '@cengia/core/plan';
import { isInSeason, type Route } from '@cengia/core/routes';
import { seasonText } from '@cengia/core/wording';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/hooks/ui/useFormat';

import { Remark } from './Remarks';

/** A day can fit its daylight and still be the wrong one for these. */
export function routesOffSeason({ routes, date }: Timetable): Route[] {
  return routes.filter((route) =>
    route.season ? !isInSeason(route.season, date) : mayLieUnderSnow(route, date),
  );
}

export function SeasonRemarks({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return routesOffSeason(timetable).map((route) => {
    const [season] = seasonText(t, format, route);
    const text = route.season ? t('timetable.outOfSeason', { season }) : t('timetable.snow');

    return (
      <Remark
        key={route.id}
        icon={route.season ? CalendarRange : Snowflake}
        tone="rust"
        text={timetable.routes.length > 1 ? `${route.name}: ${text}` : text}
      />
    );
  });
}
