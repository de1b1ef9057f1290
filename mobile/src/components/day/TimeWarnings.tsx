import type { Progress } from '@cengia/core/underway';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LimitRemark } from '@/src/components/plan/Remarks';
import { Card } from '@/src/components/ui/Card';
import { useAnnouncement } from '@/src/hooks/ui/useAnnouncement';

interface Props {
  progress: Progress;
  most?: number;
}

function tightestFirst({ limits }: Progress): Progress['limits'] {
  return [...limits].sort((a, b) => a.standing.spareMin - b.standing.spareMin);
}

/** The limits that have come near. The phone buzzes when they change, and not as minutes pass. */
export function TimeWarnings({ progress, most }: Props): ReactNode {
  const { t } = useTranslation();

  const warnings = tightestFirst(progress).filter(({ standing }) => standing.verdict !== 'met');
  const state = warnings.map(({ limit, standing }) => limit.name + standing.verdict).join();

  useAnnouncement(state && t('day.shortOfTime'));
  useEffect(() => {
    if (state) void notificationAsync(NotificationFeedbackType.Warning);
  }, [state]);

  if (warnings.length === 0) return null;

  return (
    <View
      role="group"
      aria-label={t('day.shortOfTime')}
      className="gap-2 rounded-xl border-2 border-alarm bg-card px-3.5 py-2.5"
    >
      {warnings.slice(0, most).map((warning) => (
        <LimitRemark key={warning.limit.name} {...warning} />
      ))}
    </View>
  );
}

/** The next limit that is not yet near. */
export function TimeToSpare({ progress }: Props): ReactNode {
  const nearest = tightestFirst(progress).find(
    ({ limit, standing }) => standing.verdict === 'met' && limit.name !== 'storms',
  );
  if (!nearest) return null;

  return (
    <Card className="py-2.5">
      <LimitRemark {...nearest} />
    </Card>
  );
}
