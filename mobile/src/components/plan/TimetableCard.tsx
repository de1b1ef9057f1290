import { breaksALimit, type Plan, type Timetable } from '@cengia/core/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';

import { AlsoTaken } from './AlsoTaken';
import { Outlook } from './Outlook';
import { PaceButton } from './PaceButton';
import { Stops } from './Stops';

interface Props {
  timetable: Timetable;
  /** Lets the pace be changed. */
  onChange?: (plan: Plan) => unknown;
  /** Stands at its foot. */
  children?: ReactNode;
}

export function TimetableCard({ timetable, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { plan, routes } = timetable;

  const isFromNearest = plan.fromHut === null && routes[0].dayFrom?.kind === 'nearest_parking';

  // The stops of a linked day fill the screen, and would hide what is wrong with it.
  const outlookLeads = breaksALimit(timetable) || timetable.end === null;

  return (
    <Card className="gap-2.5">
      <View className="-my-3 flex-row items-center justify-between gap-2">
        <Text role="heading" variant="label" className="py-3.5">
          {t('timetable.title')}
        </Text>
        <PaceButton
          pace={plan.pace}
          onChange={onChange && ((pace) => onChange({ ...plan, pace }))}
        />
      </View>

      <View className={`gap-2.5 ${outlookLeads ? 'flex-col-reverse' : 'flex-col'}`}>
        <View className="gap-2.5">
          <Stops timetable={timetable} />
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
