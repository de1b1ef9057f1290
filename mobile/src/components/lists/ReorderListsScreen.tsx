import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersonalLists } from '@/src/hooks/lists/useLists';
import { useWrite } from '@/src/hooks/sync/useWrite';

import { ReorderScreen } from './ReorderScreen';

export function ReorderListsScreen(): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const lists = usePersonalLists();
  if (!lists) return null;

  return (
    <ReorderScreen
      title={t('lists.order.lists')}
      entries={lists}
      onSave={(ids) => write({ kind: 'reorderLists', payload: { ids } })}
    />
  );
}
