import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { CardList } from '@/src/components/ui/CardList';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { usePacksTotal } from '@/src/hooks/packs/usePackStatus';
import { useServices } from '@/src/hooks/runtime/useServices';

import { PackCard } from './PackCard';
import { PackMap } from './PackMap';

function Total(): ReactNode {
  const { t } = useTranslation();
  const { mapPacks } = useServices();

  return (
    <Card className="mb-3 gap-0 p-0">
      <PackMap routeIds={usePacks().flatMap(({ routeIds }) => routeIds)} />
      <View className="gap-0.5 p-3.5">
        <Text variant="name">{usePacksTotal()}</Text>
        <Text variant="caption" tone="faint">
          {t(mapPacks.available ? 'packs.sharedMaps' : 'packs.noMaps')}
        </Text>
      </View>
    </Card>
  );
}

export function PacksScreen(): ReactNode {
  const { t } = useTranslation();
  const packs = usePacks();

  return (
    <Screen title={t('packs.title')} scrolls={packs.length === 0}>
      {packs.length === 0 ? (
        <Signpost icon={CloudDownload} title={t('packs.empty')} message={t('packs.emptyMessage')}>
          <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
        </Signpost>
      ) : (
        <CardList
          data={packs}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PackCard named pack={item} />}
          ListHeaderComponent={Total}
        />
      )}
    </Screen>
  );
}
