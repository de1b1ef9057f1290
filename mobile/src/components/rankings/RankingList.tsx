import type { Ranking } from '@cengia/core/rankings';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IdeasInstead } from '@/src/components/search/IdeasInstead';
import { CardList } from '@/src/components/ui/CardList';
import { MoreButton, RemoteStatus } from '@/src/components/ui/Remote';
import { shadows } from '@/src/theme/tokens';

import { EmptyRanking } from './EmptyRanking';
import { RankingRow } from './RankingRow';
import { ScoringRules } from './ScoringRules';

const IN_VIEW = { itemVisiblePercentThreshold: 90, minimumViewTime: 0 };

interface Props {
  query: UseInfiniteQueryResult<Ranking>;
  onEarlier: () => void;
}

export function RankingList({ query, onEarlier }: Props): ReactNode {
  const [inView, setInView] = useState<number[]>();

  const ranking = query.data;
  const { items = [], own } = ranking ?? {};
  const [first] = items;
  const ownIndex = items.findIndex(({ subjectId }) => subjectId === own?.subjectId);

  return (
    <View className="flex-1">
      <CardList
        data={items}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item }) => <RankingRow entry={item} />}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) =>
          setInView(viewableItems.flatMap(({ index }) => index ?? []))
        }
        ListHeaderComponent={
          <View className="gap-2.5">
            <RemoteStatus alone query={query} />
            {/* Always there, so that a banner has a gap below it. */}
            <View>
              {ranking && !first && <EmptyRanking ranking={ranking} onEarlier={onEarlier} />}
            </View>
          </View>
        }
        ListFooterComponent={
          <View className={`gap-2 pt-3 ${own ? 'pb-16' : ''}`}>
            <MoreButton query={query} />
            {first && <ScoringRules type={first.subjectType} />}
            {ranking && !first && <IdeasInstead />}
          </View>
        }
      />

      {own && inView && !inView.includes(ownIndex) && (
        <View className="absolute inset-x-2.5 bottom-2.5 rounded-xl" style={shadows.action}>
          <RankingRow entry={own} pinned />
        </View>
      )}
    </View>
  );
}
