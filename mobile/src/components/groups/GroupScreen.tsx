import { type FeedEntry, groupApi } from '@cengia/core/groups';
import type { ListItem } from '@cengia/core/lists';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeeperActions } from '@/src/components/lists/KeeperActions';
import { useEditableItems } from '@/src/components/lists/useEditableItems';
import { GroupOutings } from '@/src/components/outings/GroupOutings';
import { CardList } from '@/src/components/ui/CardList';
import { MoreButton } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { Segments } from '@/src/components/ui/Segments';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useNextOuting, useOutings } from '@/src/hooks/outings/useOutings';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { FeedCard } from './FeedCard';
import { FeedStatus } from './FeedStatus';
import { GroupHero } from './GroupHero';
import { GroupMembers } from './GroupMembers';
import { GroupMenu } from './GroupMenu';
import { GroupSuggestions } from './GroupSuggestions';
import { InviteButton } from './InviteButton';
import { UnsentGroupBanner } from './UnsentGroupBanner';
import type { JoinedGroup } from './WithGroup';

const TABS = ['outings', 'list', 'feed', 'members'] as const;
type Tab = (typeof TABS)[number];

export function GroupScreen(joined: JoinedGroup): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const linked = useLocalSearchParams().tab;
  const { group, list, items } = joined;
  const fitting = useNextOuting(group.id) ? 'outings' : 'list';
  // Settled once the outings are read, so that no later pull turns the page.
  const opening = useFirstFound<Tab>(useOutings() && fitting);
  const [chosen, setTab] = useState(TABS.find((name) => name === linked));
  const tab = chosen ?? opening ?? 'list';

  const routeIds = items.map(({ routeId }) => routeId);
  const onServer = group.inviteCode !== null;

  const { rowOf, menuSheet } = useEditableItems({ list, items });
  const showsFeed = tab === 'feed' && onServer;
  const feed = useRemotePages(
    groupApi.feed,
    showsFeed ? { params: { id: group.id }, query: {} } : null,
  );
  const rows = { outings: [], list: items, feed: feed.data?.items, members: [] };

  // Others edit this list too, so opening it does not wait for the next regular pull.
  useEffect(() => void account?.sync.soon(), [account, tab]);

  return (
    <Screen
      scrolls={false}
      actions={
        <>
          <InviteButton group={group} />
          <GroupMenu {...joined} />
        </>
      }
    >
      <CardList<ListItem | FeedEntry>
        data={rows[tab]}
        keyExtractor={(row) => ('author' in row ? row.id : row.routeId)}
        renderItem={({ item }) => ('author' in item ? <FeedCard entry={item} /> : rowOf(item))}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <GroupHero {...joined} />
            <Segments
              options={TABS}
              labelOf={(option) => t(`groups.tabs.${option}`)}
              value={tab}
              onChange={setTab}
            />

            {tab === 'outings' && <GroupOutings groupId={group.id} />}
            {tab === 'list' && <KeeperActions list={list} routeIds={routeIds} />}
            {(tab === 'feed' || tab === 'members') && !onServer && <UnsentGroupBanner />}
            {showsFeed && <FeedStatus query={feed} />}
            {tab === 'members' && onServer && <GroupMembers group={group} />}
          </View>
        }
        ListFooterComponent={
          tab === 'list' && onServer ? (
            <GroupSuggestions groupId={group.id} planned={routeIds} />
          ) : (
            <MoreButton query={feed} />
          )
        }
      />
      {menuSheet}
    </Screen>
  );
}
