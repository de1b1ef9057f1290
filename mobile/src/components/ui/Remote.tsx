import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/src/hooks/runtime/useOnline';
import { describeError } from '@/src/lib/i18n/lookUp';

import { Banner } from './Banner';
import { Button } from './Button';
import { Placeholders } from './Placeholders';
import { Signpost } from './Signpost';

type Query = Pick<UseQueryResult, 'data' | 'error'> & { refetch: () => Promise<unknown> };

interface Props {
  query: Query;
  /** The screen has nothing to show but this data. */
  alone?: boolean;
}

/** Goes above data from the server: it says when that is loading, failed or out of reach. */
export function RemoteStatus({ query, alone }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const loaded = query.data !== undefined;

  if (!online && !loaded && alone) {
    return (
      <>
        <Banner icon={CloudOff} title={t('common.offline')} />
        <Signpost
          icon={RadioTower}
          title={t('common.awaitingSignal')}
          message={t('common.offlineAlone')}
        />
      </>
    );
  }

  if (!online) {
    const message = t(loaded ? 'common.offlineStale' : 'common.offlineEmpty');

    return <Banner icon={CloudOff} title={t('common.offline')} message={message} />;
  }

  if (!query.error) return loaded ? null : <Placeholders />;

  const Frame = loaded ? Banner : Signpost;

  return (
    <Frame icon={CloudAlert} title={t('common.notLoaded')} message={describeError(t, query.error)}>
      <Button label={t('common.retry')} onPress={query.refetch} />
    </Frame>
  );
}

/** Goes below a paged collection, for as long as there is another page. */
export function MoreButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();

  if (!query.hasNextPage || !online) return null;

  return <Button kind="quiet" label={t('common.showMore')} onPress={query.fetchNextPage} />;
}
