import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { useOwnRows } from '@/src/hooks/sync/useRecords';
import { listsWithStaleLinks } from '@/src/lib/lists/staleLinks';
import { QUEUE } from '@/src/lib/sync/store';

/** Warns, of one list or of all, that its link still shows what the member has taken away. */
export function StaleLinks({ listId }: { listId?: string }): ReactNode {
  const { t } = useTranslation();
  const lists = useOwnRows([QUEUE, 'staleLinks'], listsWithStaleLinks);

  return lists
    ?.filter(({ id }) => listId === undefined || id === listId)
    .map(({ id, name }) => (
      <Banner
        key={id}
        icon={Link}
        tone="rust"
        title={t('lists.sharing.stale', { name })}
        message={t('lists.sharing.staleMessage')}
      />
    ));
}
