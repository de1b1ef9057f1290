import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { blankClimb, climbChanges, formFieldsOf } from '@/src/lib/logbook/climbForm';

import { OwnClimbEditor } from './OwnClimbEditor';

export function EditOwnClimbScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const askToDelete = useAskToDelete('ownRoutes.climb');
  const climbs = useRecords('ownClimb');
  const climb = useFirstFound(climbs?.find((each) => each.id === id));
  if (!climb) return climbs && <NotFoundScreen />;

  const initial = formFieldsOf({ ...blankClimb(climb.date), ...climb });

  return (
    <OwnClimbEditor
      title={t('logbook.edit')}
      ownRouteId={climb.ownRouteId}
      initial={initial}
      toWrite={(values) => ({
        kind: 'editOwnClimb',
        payload: { id, changes: climbChanges(initial, values) },
      })}
      onDelete={async () =>
        (await askToDelete()) && write({ kind: 'removeOwnClimb', payload: { id } })
      }
    />
  );
}
