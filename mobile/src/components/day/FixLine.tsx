import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FixNotice } from '@/src/components/emergency/FixNotice';
import { Text } from '@/src/components/ui/Text';
import type { Fix } from '@/src/hooks/map/useFix';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { doubtsAbout } from '@/src/lib/emergency/readout';

/** How good the fix is, and how old. */
export function FixLine({ position, status, now }: Fix & { now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  if (!position) {
    return (
      <Text variant="digits" tone="faint" className="text-center">
        {t(status === 'seeking' ? 'emergency.seeking' : 'day.noPosition')}
      </Text>
    );
  }

  const { accuracyM, takenAt } = position;
  const seconds = Math.max(Math.round((now - Date.parse(takenAt)) / 1000), 0);
  const time = seconds < 60 ? `${seconds}\u00A0s` : format.minutes(Math.floor(seconds / 60));
  const doubts = doubtsAbout(position, now);

  const parts = [
    accuracyM ? `GPS ±${format.metres(Math.ceil(accuracyM))}` : 'GPS',
    t('emergency.ago', { time }),
    ...doubts.map((doubt) => t(`day.doubt.${doubt}`)),
  ];

  return (
    <Text variant="digits" tone={doubts.length > 0 ? 'alarm' : 'faint'} className="text-center">
      {parts.join(' · ')}
    </Text>
  );
}

export function FixTrouble({ status, askAgain }: Fix): ReactNode {
  if (status === 'seeking' || status === 'following') return null;

  return <FixNotice status={status} onRetry={askAgain} />;
}
