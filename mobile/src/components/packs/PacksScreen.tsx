import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePacks } from '../../hooks/usePacks';
import { usePacksTotal } from '../../hooks/usePackStatus';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { Contours } from '../ui/Contours';
import { Ridge } from '../ui/Ridge';
import { Screen } from '../ui/Screen';
import { Signpost } from '../ui/Signpost';
import { Text } from '../ui/Text';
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
