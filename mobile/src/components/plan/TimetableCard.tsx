import { breaksALimit, type Plan, type Timetable } from '@cengia/core/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';

import { AlsoTaken } from './AlsoTaken';
import { DayStrip } from './DayStrip';
import { Outlook } from './Outlook';
import { PaceButton } from './PaceButton';
import { routesOffSeason } from './SeasonRemarks';
import { Stops } from './Stops';

interface Props {
  timetable: Timetable;
  /** Lets the pace be changed. */
  onChange?: (plan: Plan) => unknown;
  /** Lets all of its times be changed too, and shows them over the daylight. */
  inFull?: boolean;
  /** Stands at its foot. */
  children?: ReactNode;
}

export function TimetableCard({ timetable, onChange, inFull, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { plan, routes } = timetable;

  const isFromNearest = plan.fromHut === null && routes[0].dayFrom?.kind === 'nearest_parking';

  // The stops of a linked day fill the screen, and would hide what is wrong with it.
  const outlookLeads =
    breaksALimit(timetable) || timetable.end === null || routesOffSeason(timetable).length > 0;

  return (
    <Card className="gap-2.5">
      <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="label" className="py-3.5">
          {t('timetable.title')}
        </Text>
        <PaceButton
          pace={plan.pace}
          onChange={onChange && ((pace) => onChange({ ...plan, pace }))}
        />
      </View>

      {inFull && <DayStrip timetable={timetable} />}

      <View className={`gap-2.5 ${outlookLeads ? 'flex-col-reverse' : 'flex-col'}`}>
        <View className="gap-2.5">
          <Stops timetable={timetable} onChange={inFull ? onChange : undefined} />
          <AlsoTaken timetable={timetable} />
        </View>
        <Outlook timetable={timetable} />
      </View>

      {isFromNearest && (
        <Text variant="caption" tone="faint">
          {t('directions.nearest')}
        </Text>
      )}
      {children}
    </Card>
  );
}
