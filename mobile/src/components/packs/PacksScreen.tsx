import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { CardList } from '@/src/components/ui/CardList';
import { Contours } from '@/src/components/ui/Contours';
import { Ridge } from '@/src/components/ui/Ridge';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { usePacksTotal } from '@/src/hooks/packs/usePackStatus';
import { useServices } from '@/src/hooks/runtime/useServices';

import { PackCard } from './PackCard';

function Total(): ReactNode {
  const { t } = useTranslation();
  const { mapPacks } = useServices();

  return (
    <Card className="mb-3 gap-1 pb-12">
      <Contours seed="packs" />
      <Ridge seed="packs" />

      <Text variant="heading">{usePacksTotal()}</Text>
      <Text variant="small" tone="faint">
        {t(mapPacks.available ? 'packs.sharedMaps' : 'packs.noMaps')}
      </Text>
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
