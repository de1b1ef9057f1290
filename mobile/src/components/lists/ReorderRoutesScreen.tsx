import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GradeTile } from '@/src/components/route/GradeTile';
import { useCatalogue, useRouteName } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';

import { ReorderScreen } from './ReorderScreen';
import type { KeptList } from './WithList';

export function ReorderRoutesScreen({ list, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const routeName = useRouteName();
  const { byId } = useCatalogue();

  const entries = items.map(({ routeId: id }) => {
    const route = byId.get(id);

    return { id, name: routeName(id), emblem: route && <GradeTile grade={route} size={30} /> };
  });

  return (
    <ReorderScreen
      title={t('lists.order.routes')}
      entries={entries}
      onSave={(routeIds) =>
        write({ kind: 'reorderListItems', payload: { listId: list.id, routeIds } })
      }
    />
  );
}
