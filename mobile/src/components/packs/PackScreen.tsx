import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { CardList } from '@/src/components/ui/CardList';
import { Contours } from '@/src/components/ui/Contours';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { usePackStatus } from '@/src/hooks/packs/usePackStatus';
import { goBack } from '@/src/utils/goBack';

import { PackControls } from './PackControls';
import { PackedRoute } from './PackedRoute';
import { PacksScreen } from './PacksScreen';
import { PackSummary } from './PackSummary';

/** One pack, route by route. */
export function PackScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const pack = usePacks().find((each) => each.id === id);
  const status = usePackStatus(pack?.routeIds ?? []);
  if (!pack) return <PacksScreen />;

  return (
    <Screen title={t('packs.title')} scrolls={false}>
      <CardList
        data={status.routes}
        keyExtractor={({ routeId }) => routeId}
        renderItem={({ item }) => <PackedRoute {...item} />}
        ListHeaderComponent={
          <Card className="mb-3">
            <Contours seed={pack.id} />
            <PackSummary status={status}>
              <Text role="heading" variant="heading">
                {pack.name}
              </Text>
            </PackSummary>
            <PackControls pack={pack} status={status} onRemoved={goBack} />
          </Card>
        }
      />
    </Screen>
  );
}
