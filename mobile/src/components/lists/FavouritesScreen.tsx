import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useFavourites } from '@/src/hooks/lists/useLists';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';

import { FavouriteButton } from './FavouriteButton';
import { ListActions } from './ListActions';
import { ListedRoute } from './ListedRoute';
import { ListHero } from './ListHero';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const routeIds = useFavourites();
  const timesClimbed = useTimesClimbed();
  const list = { id: 'favourites', name: t('lists.favourites.title'), note: null };

  if (!routeIds) {
    return (
      <Screen>
        <Placeholders />
      </Screen>
    );
  }

  return (
    <Screen scrolls={false}>
      <CardList
        data={routeIds}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => (
          <ListedRoute
            routeId={id}
            timesClimbed={timesClimbed.get(id)}
            end={<FavouriteButton route={{ id }} shape="bare" />}
          >
            <UnsentMark record={`favourite:${id}`} />
          </ListedRoute>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ListHero list={list} routeIds={routeIds} icon={Heart} />
            <ListActions list={list} source="favourites" routeIds={routeIds} />
          </View>
        }
        ListEmptyComponent={
          <Signpost
            icon={Heart}
            title={t('lists.favourites.empty')}
            message={t('lists.favourites.emptyMessage')}
          >
            <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
          </Signpost>
        }
      />
    </Screen>
  );
}
