import { DAY_MIN, writeClockTime } from '@cengia/core/daylight';
import { USUAL_PLAN } from '@cengia/core/plan';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/hooks/ui/useFormat';
import { typedDuration, typedTime } from '@/src/lib/plan/typed';

import { LastLiftRow } from './LastLiftRow';
import type { Planning } from './StageRow';
import { ValueRow } from './ValueRow';

const START_SHIFTS_MIN = [-60, -30, 30];

const DURATIONS = [
  { name: 'breakMin', icon: Coffee, usual: [0, 15, 30, 60] },
  { name: 'marginMin', icon: Hourglass, usual: [30, 60, 90, 120] },
] as const;

/** The start, and all but the stages that it is worked out from. */
export function ClockRows({ timetable, onChange }: Planning): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, start, proposedStart } = timetable;

  const nearStarts = START_SHIFTS_MIN.flatMap((shift) => (start === null ? [] : start + shift))
    .filter((time) => time >= 0 && time < DAY_MIN)
    .map((value) => ({ value, label: writeClockTime(value) }));
  const proposal =
    proposedStart === null
      ? []
      : [{ value: null, label: t('plan.proposedTime', { time: writeClockTime(proposedStart) }) }];

  return (
    <>
      <ValueRow
        icon={AlarmClock}
        title={t('plan.start')}
        detail={start === proposedStart ? proposal[0] && t('plan.proposed') : proposal[0]?.label}
        shown={start === null ? undefined : writeClockTime(start)}
        fieldLabel={t('plan.localTime')}
        hint={t('plan.startHint')}
        text={plan.start === null ? '' : writeClockTime(plan.start)}
        schema={typedTime(t)}
        choices={[...proposal, ...nearStarts]}
        onAnswer={(time) => onChange({ ...plan, start: time })}
      />

      <LastLiftRow timetable={timetable} onChange={onChange} />

      {DURATIONS.map(({ name, icon, usual }) => (
        <ValueRow
          key={name}
          icon={icon}
          title={t(`plan.${name}.title`)}
          shown={format.minutes(plan[name])}
          fieldLabel={t('plan.duration')}
          hint={t(`plan.${name}.hint`)}
          text={format.minutes(plan[name])}
          schema={typedDuration(t)}
          choices={usual.map((value) => ({ value, label: format.minutes(value) }))}
          onAnswer={(minutes) => onChange({ ...plan, [name]: minutes ?? USUAL_PLAN[name] })}
        />
      ))}
    </>
  );
}
