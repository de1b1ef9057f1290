import { type Leg, type Plan, type Timetable, withStage } from '@cengia/core/plan';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { legText } from '@/src/lib/i18n/planText';
import { typedDuration } from '@/src/lib/plan/typed';

import { type Question, ValueSheet } from './ValueSheet';

export interface Planning {
  timetable: Timetable;
  onChange: (plan: Plan) => void;
}

/** A stage between two stops, with its time, which a tap changes. */
export function StageRow({ timetable, leg, onChange }: Planning & { leg: Leg }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  const { label } = legText(t, timetable, leg);
  const guide = leg.guide && t('plan.guideTime', { time: format.timeOnRoute(leg.guide) });

  const question: Question<number> = {
    title: label,
    fieldLabel: t('plan.duration'),
    hint: t(guide ? 'plan.stageHint' : 'plan.unknownHint'),
    text: leg.isChanged && leg.time ? format.minutes(leg.time.minutes) : '',
    schema: typedDuration(t),
    choices: guide ? [{ label: guide, value: null }] : [],
    onAnswer: (minutes) => onChange(withStage(timetable, leg, minutes)),
  };

  return (
    <>
      <Touch
        className="mt-1.5 min-h-11 flex-row items-center gap-2 rounded-lg border border-line px-2.5 py-1"
        onPress={() => setOpen(true)}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" className="shrink">
            {label}
          </Text>
          {leg.time ? (
            <Text variant="small" className="font-figure">
              {format.timeOnRoute(leg.time)}
            </Text>
          ) : (
            <Text variant="smallStrong" tone="rust">
              {t('plan.fillIn')}
            </Text>
          )}
          {guide && leg.time?.minutes !== leg.guide?.minutes && (
            <Text variant="caption" tone="faint" className="w-full">
              {guide}
            </Text>
          )}
        </View>
        <Icon as={Pencil} tone="pine" size={14} />
      </Touch>
      <ValueSheet question={question} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
