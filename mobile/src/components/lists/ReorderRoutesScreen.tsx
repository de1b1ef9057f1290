import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue, useRouteName } from '../../hooks/useCatalogue';
import { useWrite } from '../../hooks/useWrite';
import { GradeTile } from '../route/GradeTile';
import { ReorderScreen } from './ReorderScreen';
import type { KeptList } from './WithList';

export function ReorderRoutesScreen({ list, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const routeName = useRouteName();
  const { byId } = useCatalogue();

  const entries = items.map(({ routeId: id }) => {
    const grade = byId.get(id)?.difficulty;

    return { id, name: routeName(id), emblem: grade && <GradeTile grade={grade} size={30} /> };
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
