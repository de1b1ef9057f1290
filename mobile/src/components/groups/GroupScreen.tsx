import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { EditableItems } from '../lists/EditableItems';
import { KeeperActions } from '../lists/KeeperActions';
import { Screen } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { GroupFeed } from './GroupFeed';
import { GroupHero } from './GroupHero';
import { GroupMembers } from './GroupMembers';
import { GroupMenu } from './GroupMenu';
import { GroupSuggestions } from './GroupSuggestions';
import { InviteButton } from './InviteButton';
import { UnsentGroupBanner } from './UnsentGroupBanner';
import type { JoinedGroup } from './WithGroup';

const TABS = ['list', 'feed', 'members'] as const;

export function GroupScreen(joined: JoinedGroup): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [tab, setTab] = useState<(typeof TABS)[number]>('list');

  const { group, list, items } = joined;
  const routeIds = items.map(({ routeId }) => routeId);
  const onServer = group.inviteCode !== null;
  const options = TABS.map((value) => ({ value, label: t(`groups.tabs.${value}`) }));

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
      <EditableItems
        items={tab === 'list' ? items : []}
        footer={
          tab === 'list' && onServer ? (
            <GroupSuggestions groupId={group.id} planned={routeIds} />
          ) : null
        }
      >
        <GroupHero {...joined} />
        <Segments options={options} value={tab} onChange={setTab} />

        {tab === 'list' && <KeeperActions list={list} routeIds={routeIds} />}
        {tab !== 'list' && !onServer && <UnsentGroupBanner />}
        {tab === 'feed' && onServer && <GroupFeed groupId={group.id} />}
        {tab === 'members' && onServer && <GroupMembers group={group} />}
      </EditableItems>
    </Screen>
  );
}
