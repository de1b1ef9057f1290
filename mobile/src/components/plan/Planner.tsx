import { dayAt, instantAt } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import type { Plan, PlannedDay, Timetable } from '@cengia/core/plan';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardBanners } from '@/src/components/conditions/HazardBanners';
import { ClosureBanner } from '@/src/components/route/Closure';
import { DayField } from '@/src/components/ui/DayField';
import { Note } from '@/src/components/ui/Note';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Text } from '@/src/components/ui/Text';
import { useNow } from '@/src/hooks/time/useNow';

import { MarginRow } from './ClockValues';
import { HutRow } from './HutRow';
import { LastLiftRow } from './LastLiftRow';
import { LinkedRoutes } from './LinkedRoutes';
import { OwnPaceOffer } from './OwnPaceOffer';
import { TimetableCard } from './TimetableCard';

interface Props {
  timetable: Timetable;
  /** The route that cannot be left out. */
  keptId?: string;
  onChange: (day: PlannedDay) => void;
  /** Follows the timetable. */
  children?: ReactNode;
}

/** All that can be decided about a day, around the timetable that follows from it. */
export function Planner({ timetable, keptId, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { routeIds, date, plan, routes, start } = timetable;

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

      <TimetableCard {...planning} inFull>
        {hasPassed && <Note icon={TriangleAlert} tone="alarm" text={t('plan.passed')} />}
      </TimetableCard>
      <OwnPaceOffer {...planning} />

      {children}

      <RowGroup title={t('plan.more')}>
        <LastLiftRow {...planning} />
        <MarginRow {...planning} />
        <HutRow {...planning} end="fromHut" />
        <HutRow {...planning} end="toHut" />
      </RowGroup>
      <Text variant="caption" tone="faint" className="px-1">
        {t('plan.caveat')}
      </Text>
    </>
  );
}
