import { writeClockTime } from '@cengia/core/daylight';
import type { Plan, Stop } from '@cengia/core/plan';
import { asItStands, type Progress, type RunningDay, withMark } from '@cengia/core/underway';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TellSomeoneButton } from '@/src/components/outings/TellSomeoneButton';
import { LastLiftRow } from '@/src/components/plan/LastLiftRow';
import { StageRow } from '@/src/components/plan/StageRow';
import { ValueRow } from '@/src/components/plan/ValueRow';
import { Button } from '@/src/components/ui/Button';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { type Underway, useKeepDay } from '@/src/hooks/day/useRunningDay';
import { stopText } from '@/src/lib/i18n/planText';
import { typedTime } from '@/src/lib/plan/typed';
import { askToConfirm } from '@/src/store/confirmation';
import { goBack } from '@/src/utils/goBack';

interface MarkProps extends Underway {
  stop: Stop;
  index: number;
  now: number;
}

function MarkRow({ day, timetable, stop, index, now }: MarkProps): ReactNode {
  const { t } = useTranslation();
  const keep = useKeepDay();

  const { label, place } = stopText(t, timetable, stop);
  const isReached = index < day.marks.length;
  const text = isReached && stop.time !== null ? writeClockTime(stop.time) : '';

  function markedAt(time: number | null): RunningDay | null {
    return time === null ? day : withMark(day, timetable, { stop: index, time, now });
  }

  return (
    <ValueRow
      icon={isReached ? CircleCheck : Circle}
      title={label}
      detail={place}
      shown={isReached ? text || null : undefined}
      fieldLabel={t('plan.localTime')}
      hint={t('day.markHint')}
      text={text}
      schema={typedTime(t).refine(markedAt, t('day.outOfOrder'))}
      choices={[]}
      onAnswer={(time) => void keep(markedAt(time) ?? day)}
    />
  );
}

interface Props extends Underway {
  progress: Progress;
  now: number;
}

/** Below the fold: forgotten taps, the stages that are left, and the word home. */
export function DayDetails({ progress, ...underway }: Props): ReactNode {
  const { t } = useTranslation();
  const keep = useKeepDay();

  const { day, timetable } = underway;
  const planning = { timetable, onChange: (plan: Plan) => void keep({ ...day, plan }) };
  const legsAhead = day.turnedBackAt === null ? timetable.legs.slice(progress.next - 1) : [];

  async function discard(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('day.discard.title'),
      message: t('day.discard.message'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (!confirmed) return;

    goBack();
    await keep(null);
  }

  return (
    <>
      <TellSomeoneButton timetable={asItStands(day, timetable, progress)} party={day.partners} />

      <RowGroup title={t('day.marks')}>
        {progress.stops.slice(0, -1).map((stop, index) => (
          <MarkRow key={stop.name + stop.route.id} {...underway} stop={stop} index={index} />
        ))}
      </RowGroup>

      <RowGroup title={t('day.ahead')}>
        {legsAhead.map((leg) => (
          <StageRow key={leg.name + leg.routeId} {...planning} leg={leg} />
        ))}
        <LastLiftRow {...planning} />
      </RowGroup>

      <Button icon={Trash2} label={t('day.discard.action')} onPress={() => void discard()} />
    </>
  );
}
