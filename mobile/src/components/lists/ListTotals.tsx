import { statsOf } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure, Figures } from '@/src/components/ui/Figure';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';

/** What climbing each route once adds up to. It says how many routes the sum leaves out. */
export function ListTotals({ routeIds }: { routeIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useCatalogue();
  if (routeIds.length === 0) return null;

  const routes = routeIds.flatMap((id) => byId.get(id) ?? []);
  const { totalGainM, maxAltitudeM } = statsOf(routes.map((route) => ({ ...route, times: 1 })));
  const withoutGain = routeIds.length - routes.filter(({ gainM }) => gainM !== null).length;
  const recorded = (metres: number): string | null => (metres > 0 ? format.number(metres) : null);

  return (
    <View className="gap-1">
      <Figures>
        <Figure label={t('profile.routes')} value={format.number(routeIds.length)} />
        <Figure label={t('profile.highest')} value={recorded(maxAltitudeM)} unit="m" />
        <Figure label={t('profile.totalGain')} value={recorded(totalGainM)} unit="m" />
      </Figures>
      {totalGainM > 0 && withoutGain > 0 && (
        <Text variant="caption" tone="faint">
          {t('lists.withoutGain', { count: withoutGain })}
        </Text>
      )}
    </View>
  );
}
