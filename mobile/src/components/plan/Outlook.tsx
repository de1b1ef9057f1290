import { writeClockTime } from '@cengia/core/daylight';
import { breaksALimit, EARLIEST_BY_LIFT, takesLift, type Timetable } from '@cengia/core/plan';
import CableCar from 'lucide-react-native/icons/cable-car';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { legText } from '@/src/lib/i18n/planText';

import { LimitRemark, Remark } from './Remarks';
import { SeasonRemarks } from './SeasonRemarks';

/** There is light to walk by for about this long before sunrise. */
const TWILIGHT_MIN = 30;

/** Whether the day fits, or what is missing to tell. */
export function Outlook({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const { legs, limits, daylight, start, from } = timetable;

  const unknown = legs.filter(({ time }) => !time).map((leg) => legText(t, timetable, leg).label);
  const hasCableBelow = limits.some(({ name, stop }) => name === 'storms' && stop === legs.length);

  return (
    <View
      role="group"
      aria-label={t('timetable.outlook')}
      aria-live="polite"
      className="gap-2 rounded-lg bg-well px-3 py-2.5"
    >
      {breaksALimit(timetable) && (
        <Text variant="name" tone="alarm">
          {t('timetable.doesNotFit')}
        </Text>
      )}

      <SeasonRemarks timetable={timetable} />
      {unknown.length > 0 && (
        <Remark
          icon={CircleQuestionMark}
          tone="rust"
          text={t('timetable.missing', { stages: [...new Set(unknown)].join(', ') })}
        />
      )}

      {!daylight && <Remark icon={SunMoon} tone="rust" text={t('timetable.noSun')} />}
      {daylight && start !== null && start < daylight.sunrise - TWILIGHT_MIN && (
        <Remark
          icon={Sunrise}
          tone="rust"
          text={t('timetable.inTheDark', { time: writeClockTime(daylight.sunrise) })}
        />
      )}

      {limits.map(
        (limit) =>
          limit.standing && (
            <LimitRemark key={limit.name} limit={limit} standing={limit.standing} />
          ),
      )}

      {takesLift(timetable) && (
        <Remark
          icon={CableCar}
          text={t(from.kind === 'lift' ? 'timetable.fromLift' : 'timetable.byLift', {
            time: writeClockTime(EARLIEST_BY_LIFT),
          })}
        />
      )}

      {hasCableBelow && start !== null && (
        <Text variant="caption" tone="faint">
          {t('timetable.cableBelow')}
        </Text>
      )}
    </View>
  );
}
