import { type ClimbedRoute, statsOf } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Totals } from '@/src/components/profile/Totals';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

/** A route that has not reached this phone counts, and adds no figure. */
const UNKNOWN: Omit<ClimbedRoute, 'times'> = {
  country: '',
  region: '',
  difficulty: 1,
  gainM: null,
  altMaxM: null,
};

/** What climbing each route once adds up to. */
export function ListTotals({ routeIds }: { routeIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  if (routeIds.length === 0) return null;

  const routes = routeIds.map((id) => ({ ...(byId.get(id) ?? UNKNOWN), times: 1 }));

  return (
    <View className="gap-1">
      <Totals stats={statsOf(routes)} />
      <Text variant="caption" tone="faint">
        {t('guide.totalsScope')}
      </Text>
    </View>
  );
}
