import { writeClockTime } from '@cengia/core/daylight';
import type { Plan, Stop } from '@cengia/core/plan';
import { asItStands, type Progress, type RunningDay, withMark } from '@cengia/core/underway';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TellSomeoneButton } from '@/src/components/outings/TellSomeoneButton';
import { LastLiftRow } from '@/src/components/plan/LastLiftRow';
import { StageRow } from '@/src/components/plan/StageRow';
import { StopRow } from '@/src/components/plan/StopRow';
import { ValueLink } from '@/src/components/plan/ValueLink';
import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';
import { type Underway, useKeepDay } from '@/src/hooks/day/useRunningDay';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { stopText, stopTimeText } from '@/src/lib/i18n/planText';
import { typedTime } from '@/src/lib/plan/typed';
import { askToConfirm } from '@/src/store/confirmation';
import { goBack } from '@/src/utils/goBack';

interface MarkProps extends Underway {
  stop: Stop;
  index: number;
  now: number;
}

function MarkLink({ day, timetable, stop, index, now }: MarkProps): ReactNode {
  const { t } = useTranslation();
  const keep = useKeepDay();

  const { label } = stopText(t, timetable, stop);
  const isReached = index < day.marks.length;
  const text = isReached && stop.time !== null ? writeClockTime(stop.time) : '';

  function markedAt(time: number | null): RunningDay | null {
    return time === null ? day : withMark(day, timetable, { stop: index, time, now });
  }

  return (
    <ValueLink
      icon={AlarmClock}
      label={t(text ? 'plan.change' : 'day.addMark')}
      title={label}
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

  const format = useFormat();
  const { day, timetable } = underway;
  const { stops, next } = progress;
  const planning = { timetable, onChange: (plan: Plan) => void keep({ ...day, plan }) };
  const width = Math.max(...stops.map((stop) => stopTimeText(format, stop).length));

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
      <Text variant="caption" tone="faint" className="px-1">
        {t('day.onlyWhileOpen')}
      </Text>

      <Card className="gap-2.5">
        <Text role="heading" variant="label">
          {t('timetable.title')}
        </Text>
        <View role="list" aria-label={t('timetable.title')}>
          {stops.map((stop, index) => {
            const leg = timetable.legs[index];
            const isAhead = day.turnedBackAt === null && index >= next - 1;

            return (
              <StopRow
                key={stop.name + stop.route.id}
                {...stopText(t, timetable, stop)}
                time={stopTimeText(format, stop).padStart(width, '\u00A0')}
                onwards={leg && (stop.name === 'start' ? 'cable' : 'walk')}
                isReached={index < day.marks.length}
                aside={leg && <MarkLink {...underway} stop={stop} index={index} />}
              >
                {leg && isAhead && <StageRow {...planning} leg={leg} />}
              </StopRow>
            );
          })}
        </View>
      </Card>

      <Card className="gap-1 py-2">
        <TellSomeoneButton
          asRow
          timetable={asItStands(day, timetable, progress)}
          party={day.partners}
        />
        <LastLiftRow {...planning} />
        <Row
          icon={Trash2}
          tone="alarm"
          label={t('day.discard.action')}
          end={null}
          onPress={discard}
        />
      </Card>
    </>
  );
}
