import { groupApi } from '@cengia/core/groups';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemotePages } from '../../hooks/useRemote';
import { Button } from '../ui/Button';
import { MoreButton, RemoteStatus } from '../ui/Remote';
import { Signpost } from '../ui/Signpost';
import { FeedCard } from './FeedCard';

export function GroupFeed({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRemotePages(groupApi.feed, { params: { id: groupId }, query: {} });
  const entries = query.data?.items;

  return (
    <>
      <RemoteStatus query={query} />
      {entries?.map((entry) => (
        <FeedCard key={entry.id} entry={entry} />
      ))}
      <MoreButton query={query} />

      {entries?.length === 0 && (
        <Signpost icon={Flag} title={t('groups.quiet')} message={t('groups.quietMessage')}>
          <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
        </Signpost>
      )}
    </>
  );
}
