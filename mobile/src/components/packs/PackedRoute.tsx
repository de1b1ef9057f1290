import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteSummary } from '@/src/components/route/RouteRow';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import type { PartStatus } from '@/src/lib/packs/inventory';

import { PartTags } from './PartTags';

interface Props {
  routeId: string;
  partStatuses: PartStatus[];
}

export function PackedRoute({ routeId, partStatuses }: Props): ReactNode {
  const { t } = useTranslation();
  const route = useCatalogue().byId.get(routeId);

  if (!route) {
    return (
      <Card>
        <Text tone="faint">{t('logbook.unsyncedRoute')}</Text>
      </Card>
    );
  }

  return (
    <Card className="gap-2.5 p-3" onPress={() => router.push(`/route/${routeId}`)}>
      <View className="flex-row">
        <RouteSummary route={route}>
          {route.gpxUrl === null && (
            <Text variant="caption" tone="faint">
              {t('packs.hasNoTrack')}
            </Text>
          )}
        </RouteSummary>
      </View>
      <PartTags partStatuses={partStatuses} />
    </Card>
  );
}
