import type { Page } from '@cengia/core/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@/src/components/ui/CardList';
import { MoreButton, RemoteStatus } from '@/src/components/ui/Remote';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useOnline } from '@/src/hooks/runtime/useOnline';

interface Props<Item> {
  query: UseInfiniteQueryResult<Page<Item>>;
  keyOf: (item: Item) => string;
  card: ComponentType<{ item: Item }>;
  /** How the items are sorted, if not by how long they have waited. */
  order?: string;
  empty: { title: string; message: string };
}

/** What waits for a moderator, page by page. Nothing can be decided offline, so it says that. */
export function QueueList<Item>({
  query,
  keyOf,
  card: ItemCard,
  order,
  empty,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const items = query.data?.items;

  if (!online) {
    return (
      <Signpost icon={CloudOff} title={t('common.needsSignal')} message={t('moderation.offline')} />
    );
  }

  if (items?.length === 0 && !query.hasNextPage && !query.error) {
    return <Signpost icon={ShieldCheck} {...empty} />;
  }

  return (
    <CardList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <ItemCard item={item} />}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <RemoteStatus query={query} />
          {items && <Text variant="label">{order ?? t('moderation.order')}</Text>}
        </View>
      }
      ListFooterComponent={<MoreButton query={query} />}
    />
  );
}
