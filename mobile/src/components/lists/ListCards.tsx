import type { List } from '@cengia/core/lists';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FillStatus } from '@/src/components/account/FillStatus';
import { UnsentBanner } from '@/src/components/outbox/UnsentBanner';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { ComingOutings } from '@/src/components/outings/ComingOutings';
import { IdeasInstead } from '@/src/components/search/IdeasInstead';
import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { Note } from '@/src/components/ui/Note';
import { Signpost } from '@/src/components/ui/Signpost';
import { useFavourites, useItemsOf } from '@/src/hooks/lists/useLists';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';

import { ListCard } from './ListCard';
import { StaleLinks } from './StaleLinks';

/** Favourites, and then the member's own lists. */
export function ListCards({ lists }: { lists: List[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const itemsOf = useItemsOf();
  const timesClimbed = useTimesClimbed();

  if (!lists || !favourites) {
    return (
      <View className="grow px-4">
        <FillStatus />
      </View>
    );
  }

  return (
    <CardList
      data={lists}
      keyExtractor={({ id }) => id}
      renderItem={({ item: list }) => (
        <ListCard
          name={list.name}
          href={`/list/${list.id}`}
          icon={Mountain}
          routeIds={itemsOf(list.id).map(({ routeId }) => routeId)}
          timesClimbed={timesClimbed}
        >
          {list.shared && <Note icon={Link} text={t('lists.sharing.shared')} />}
          <UnsentMark record={`list:${list.id}`} />
        </ListCard>
      )}
      ListHeaderComponent={
        <View className="gap-2.5 pb-2.5">
          <UnsentBanner />
          <StaleLinks />
          <ComingOutings />
          <ListCard
            name={t('lists.favourites.title')}
            href="/favourites"
            icon={Heart}
            routeIds={favourites}
            timesClimbed={timesClimbed}
          />
        </View>
      }
      ListEmptyComponent={
        <>
          <Signpost icon={ListChecks} title={t('lists.none')} message={t('lists.noneMessage')}>
            <Button
              kind="main"
              icon={Plus}
              label={t('lists.new')}
              onPress={() => router.push('/list/new')}
            />
          </Signpost>
          <IdeasInstead />
        </>
      }
    />
  );
}
