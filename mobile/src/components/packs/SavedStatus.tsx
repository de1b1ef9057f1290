import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useAge } from '@/src/hooks/time/useAge';

interface Props extends ComponentProps<typeof RemoteStatus> {
  savedAt?: string;
}

/** `RemoteStatus` for data that a pack can stand in for: over a saved copy, it gives its age. */
export function SavedStatus({ query, alone, savedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const online = useOnline();
  if (!savedAt) return <RemoteStatus query={query} alone={alone} />;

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
