import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { CardList } from '@/src/components/ui/CardList';
import { Screen } from '@/src/components/ui/Screen';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { usePackStatus } from '@/src/hooks/packs/usePackStatus';
import { goBack } from '@/src/utils/goBack';

import { PackControls } from './PackControls';
import { PackedRoute } from './PackedRoute';
import { PackMap } from './PackMap';
import { PacksScreen } from './PacksScreen';
import { PackSummary } from './PackSummary';

/** One pack, route by route. */
export function PackScreen({ id }: { id: string }): ReactNode {
  const pack = usePacks().find((each) => each.id === id);
  const status = usePackStatus(pack?.routeIds ?? []);
  if (!pack) return <PacksScreen />;

  return (
    <Screen title={pack.name} scrolls={false}>
      <CardList
        data={status.routes}
        keyExtractor={({ routeId }) => routeId}
        renderItem={({ item }) => <PackedRoute {...item} />}
        ListHeaderComponent={
          <Card className="mb-3 gap-0 p-0">
            <PackMap routeIds={pack.routeIds} />
            <View className="gap-3 p-3.5">
              <PackSummary status={status} />
              <PackControls pack={pack} status={status} onRemoved={goBack} />
            </View>
          </Card>
        }
      />
    </Screen>
  );
}
