import { type Leg, type Plan, type Timetable, withStage } from '@cengia/core/plan';
import Footprints from 'lucide-react-native/icons/footprints';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/hooks/ui/useFormat';
import { legText } from '@/src/lib/i18n/planText';
import { typedDuration } from '@/src/lib/plan/typed';

import { ValueRow } from './ValueRow';

export interface Planning {
  timetable: Timetable;
  onChange: (plan: Plan) => void;
}

export function StageRow({ timetable, leg, onChange }: Planning & { leg: Leg }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { label, place } = legText(t, timetable, leg);
  const guide = leg.guide && t('plan.guideTime', { time: format.timeOnRoute(leg.guide) });
  const differs = leg.time?.minutes !== leg.guide?.minutes;
  const details = [place, differs && guide].filter(Boolean);

  return (
    <ValueRow
      icon={leg.name === 'ferrata' ? Link : Footprints}
      title={label}
      detail={details.length > 0 ? details.join(' · ') : undefined}
      shown={leg.time && format.timeOnRoute(leg.time)}
      fieldLabel={t('plan.duration')}
      hint={t(guide ? 'plan.stageHint' : 'plan.unknownHint')}
      text={leg.isChanged && leg.time ? format.minutes(leg.time.minutes) : ''}
      schema={typedDuration(t)}
      choices={guide ? [{ label: guide, value: null }] : []}
      onAnswer={(minutes) => onChange(withStage(timetable, leg, minutes))}
    />
  );
}
