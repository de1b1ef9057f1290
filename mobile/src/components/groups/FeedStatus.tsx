import type { Page } from '@cengia/core/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Signpost } from '@/src/components/ui/Signpost';

/** Says when a group's feed is loading, out of reach or empty. */
export function FeedStatus({ query }: { query: UseInfiniteQueryResult<Page<unknown>> }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <RemoteStatus query={query} />
      {query.data?.items.length === 0 && (
        <Signpost icon={Flag} title={t('groups.quiet')} message={t('groups.quietMessage')}>
          <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
        </Signpost>
      )}
    </>
  );
}
