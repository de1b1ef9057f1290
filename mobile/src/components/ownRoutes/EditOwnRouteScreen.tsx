import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { changedFields } from '@/src/utils/changedFields';

import { OwnRouteEditor } from './OwnRouteEditor';

export function EditOwnRouteScreen({ id }: { id: string }): ReactNode {
  const write = useWrite();
  const askToDelete = useAskToDelete('ownRoutes');
  const routes = useRecords('ownRoute');
  const route = useFirstFound(routes?.find((each) => each.id === id));
  if (!route) return routes && <NotFoundScreen />;

  return (
    <OwnRouteEditor
      initial={route}
      onSave={(values) =>
        write({ kind: 'editOwnRoute', payload: { id, changes: changedFields(route, values) } })
      }
      onDelete={async () =>
        (await askToDelete(route.name)) && write({ kind: 'removeOwnRoute', payload: { id } })
      }
    />
  );
}
