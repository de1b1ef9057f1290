import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAge } from '../../hooks/useAge';
import { useOnline } from '../../hooks/useOnline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RemoteStatus } from '../ui/Remote';

interface Props {
  query: UseInfiniteQueryResult;
  savedAt?: string;
}

/** `RemoteStatus` for data that a pack can stand in for: over a saved copy, it gives its age. */
export function SavedStatus({ query, savedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const online = useOnline();
  if (!savedAt) return <RemoteStatus query={query} />;

  return (
    <Banner
      icon={CloudDownload}
      title={t('packs.savedCopy', { age: age(savedAt) })}
      message={t('packs.savedCopyMessage')}
    >
      {online && query.error && <Button label={t('common.retry')} onPress={query.refetch} />}
    </Banner>
  );
}
