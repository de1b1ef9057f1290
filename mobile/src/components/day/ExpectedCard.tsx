import { writeClockTime } from '@cengia/core/daylight';
import type { Progress } from '@cengia/core/underway';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { doubtsAbout } from '@/src/lib/emergency/readout';
import type { Position } from '@/src/lib/services/locator';

interface Props {
  progress: Progress;
  position: Position | null;
  now: number;
}

export function ExpectedCard({ progress, position, now }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops, next, overdueMin } = progress;

  const altitudeM =
    position && !doubtsAbout(position, now).includes('old') ? position.altitudeM : null;
  const missing = (
    <Text variant="small" tone="faint" className="leading-[26px]">
      {t('emergency.unknown')}
    </Text>
  );

  function expected(name: 'exit' | 'to'): ReactNode {
    const stop = stops.slice(next).find((ahead) => ahead.name === name);
    if (!stop) return null;

    return (
      <Figure
        label={t(`day.expected.${name}`)}
        value={stop.time === null ? null : writeClockTime(stop.time)}
        estimated={stop.estimated}
        missing={missing}
      />
    );
  }

  return (
    <Card className="gap-1 py-3">
      <Figures>
        <Figure
          label={t('day.altitude')}
          value={altitudeM === null ? null : format.number(altitudeM)}
          unit="m"
          missing={missing}
        />
        {expected('exit')}
        {expected('to')}
      </Figures>
      {overdueMin > 0 && (
        <Text variant="smallStrong" tone="rust">
          {t('day.overdue', { time: format.minutes(overdueMin) })}
        </Text>
      )}
      {stops.at(-1)?.time === null && (
        <Text variant="smallStrong" tone="rust">
          {t('day.unknownStage')}
        </Text>
      )}
    </Card>
  );
}
