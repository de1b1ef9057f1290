import { DAY_MIN, writeClockTime } from '@cengia/core/daylight';
import { USUAL_PLAN } from '@cengia/core/plan';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/hooks/ui/useFormat';
import { typedDuration, typedTime } from '@/src/lib/plan/typed';

import type { Planning } from './StageRow';
import { ValueLink } from './ValueLink';
import { ValueRow } from './ValueRow';
import type { Question } from './ValueSheet';

const START_SHIFTS_MIN = [-60, -30, 30];

const USUAL_MINUTES = { breakMin: [0, 15, 30, 60], marginMin: [30, 60, 90, 120] };

export function StartLink({ timetable, onChange }: Planning): ReactNode {
  const { t } = useTranslation();
  const { plan, start, proposedStart } = timetable;

  const nearStarts = START_SHIFTS_MIN.flatMap((shift) => (start === null ? [] : start + shift))
    .filter((time) => time >= 0 && time < DAY_MIN)
    .map((value) => ({ value, label: writeClockTime(value) }));
  const proposal =
    proposedStart === null
      ? []
      : [{ value: null, label: t('plan.proposedTime', { time: writeClockTime(proposedStart) }) }];

  return (
    <ValueLink
      icon={AlarmClock}
      label={t(start === null ? 'plan.fillIn' : 'plan.change')}
      title={t('plan.start')}
      fieldLabel={t('plan.localTime')}
      hint={t('plan.startHint')}
      text={plan.start === null ? '' : writeClockTime(plan.start)}
      schema={typedTime(t)}
      choices={[...proposal, ...nearStarts]}
      onAnswer={(time) => onChange({ ...plan, start: time })}
    />
  );
}

function useMinutesQuestion(
  name: keyof typeof USUAL_MINUTES,
  { timetable: { plan }, onChange }: Planning,
): Question<number> {
  const { t } = useTranslation();
  const format = useFormat();

  return {
    title: t(`plan.${name}.title`),
    fieldLabel: t('plan.duration'),
    hint: t(`plan.${name}.hint`),
    text: format.minutes(plan[name]),
    schema: typedDuration(t),
    choices: USUAL_MINUTES[name].map((value) => ({ value, label: format.minutes(value) })),
    onAnswer: (minutes) => onChange({ ...plan, [name]: minutes ?? USUAL_PLAN[name] }),
  };
}

export function BreakLink(planning: Planning): ReactNode {
  const { t } = useTranslation();
  const question = useMinutesQuestion('breakMin', planning);

  return (
    <ValueLink {...question} icon={Coffee} label={t('timetable.break', { time: question.text })} />
  );
}

export function MarginRow(planning: Planning): ReactNode {
  const question = useMinutesQuestion('marginMin', planning);

  return <ValueRow {...question} icon={Hourglass} shown={question.text} />;
}
