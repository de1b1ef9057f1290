import { dayAt, instantAt } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import type { Plan, PlannedDay, Timetable } from '@cengia/core/plan';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardBanners } from '@/src/components/conditions/HazardBanners';
import { SunTimes } from '@/src/components/daylight/SunTimes';
import { ClosureBanner } from '@/src/components/route/Closure';
import { Card } from '@/src/components/ui/Card';
import { DayField } from '@/src/components/ui/DayField';
import { Note } from '@/src/components/ui/Note';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Text } from '@/src/components/ui/Text';
import { useNow } from '@/src/hooks/time/useNow';

import { ClockRows } from './ClockRows';
import { HutRow } from './HutRow';
import { LinkedRoutes } from './LinkedRoutes';
import { OwnPaceOffer } from './OwnPaceOffer';
import { StageRow } from './StageRow';
import { TimetableCard } from './TimetableCard';

interface Props {
  timetable: Timetable;
  /** The route that cannot be left out. */
  keptId?: string;
  onChange: (day: PlannedDay) => void;
}

/** All that can be decided about a day, around the timetable that follows from it. */
export function Planner({ timetable, keptId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { routeIds, date, plan, routes, legs, start, daylight } = timetable;

  const today = dayAt(routes[0], now);
  const hasPassed = start !== null && instantAt(routes[0], date, start) < now;

  const change = (part: Partial<PlannedDay>): void => onChange({ routeIds, date, plan, ...part });
  const planning = { timetable, onChange: (changed: Plan) => change({ plan: changed }) };

  return (
    <>
      <LinkedRoutes
        timetable={timetable}
        keptId={keptId}
        onChange={(ids) => change({ routeIds: ids })}
      />

      {/* Several routes have theirs in the timetable alone, where it is plain whose they are. */}
      {routes.length === 1 && (
        <>
          {routes[0].closure && <ClosureBanner closure={routes[0].closure} on={date} />}
          <HazardBanners route={routes[0]} />
        </>
      )}

      <DayField
        label={t('daylight.day')}
        value={date}
        onChange={(day) => change({ date: day })}
        nearDays={[
          { day: today, label: t('common.today') },
          { day: shiftDay(today, 1), label: t('plan.tomorrow') },
        ]}
        earliest={today}
      />

      <TimetableCard {...planning}>
        {hasPassed && <Note icon={TriangleAlert} tone="alarm" text={t('plan.passed')} />}
      </TimetableCard>
      <OwnPaceOffer {...planning} />

      <RowGroup title={t('plan.stages')}>
        {legs.map((leg) => (
          <StageRow key={leg.name + leg.routeId} {...planning} leg={leg} />
        ))}
      </RowGroup>

      <RowGroup title={t('plan.times')}>
        <ClockRows {...planning} />
      </RowGroup>

      <RowGroup title={t('plan.huts')}>
        <HutRow {...planning} end="fromHut" />
        <HutRow {...planning} end="toHut" />
      </RowGroup>

      <Card className="mt-1">
        {daylight && <SunTimes daylight={daylight} />}
        <Text variant="caption" tone="faint">
          {t('plan.caveat')}
        </Text>
      </Card>
    </>
  );
}
