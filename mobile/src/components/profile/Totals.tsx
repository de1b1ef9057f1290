import type { Stats } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure, Figures } from '@/src/components/ui/Figure';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

/** What some routes add up to, and how many of them each figure leaves out. */
export function Totals({ stats }: { stats: Stats }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { completedCount, maxAltitudeM, totalGainM, withoutAltitudeCount, withoutGainCount } =
    stats;
  const highest = maxAltitudeM > 0 ? format.number(maxAltitudeM) : null;
  const gain = totalGainM > 0 || withoutGainCount === 0 ? format.number(totalGainM) : null;
  const leftOut = [
    highest !== null &&
      withoutAltitudeCount > 0 &&
      t('profile.withoutAltitude', { count: withoutAltitudeCount }),
    gain !== null && withoutGainCount > 0 && t('profile.withoutGain', { count: withoutGainCount }),
  ].filter(Boolean);

  return (
    <View className="gap-1">
      <Figures>
        <Figure label={t('profile.routes')} value={format.number(completedCount)} />
        <Figure
          label={t('profile.highest')}
          value={highest}
          unit="m"
          missing={completedCount === 0 ? <Text variant="figure">–</Text> : undefined}
        />
        <Figure label={t('profile.totalGain')} value={gain} unit="m" />
      </Figures>
      {leftOut.length > 0 && (
        <Text variant="caption" tone="faint">
          {t('profile.leftOut', { routes: leftOut.join(', ') })}
        </Text>
      )}
    </View>
  );
}
