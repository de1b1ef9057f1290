import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { Signpost } from '@/src/components/ui/Signpost';
import { clearFinder } from '@/src/store/finder';

export function NoMatch(): ReactNode {
  const { t } = useTranslation();

  return (
    <Signpost icon={SearchX} title={t('search.noMatch')}>
      <Button label={t('search.clearFilters')} onPress={clearFinder} />
    </Signpost>
  );
}

/** Owns up to the routes that a filter on a figure could not judge. */
export function LeftOutNote({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

  return count > 0 && <Note icon={Info} text={t('search.notRecorded', { count })} />;
}
