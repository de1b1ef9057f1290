import type { CheckIn } from '@cengia/core/checkins';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { climbChanges, formFieldsOf } from '@/src/lib/logbook/climbForm';
import type { Write } from '@/src/lib/sync/kinds';

import { CheckInEditor } from './CheckInEditor';

function Editor({ found }: { found: CheckIn | undefined }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const { byId } = useCatalogue();
  // As it was when the form opened: a sync must not pull the form from under the member's thumbs.
  const [checkIn] = useState(found);

  // Without their check-in, those that are still on their way would join the gallery.
  const privatePhotos =
    useRecords('photo')?.filter(({ checkInId }) => found?.keptPrivate && checkInId === found.id) ??
    [];
  const askToDelete = useAskToDelete(privatePhotos.length > 0 ? 'checkInForm' : 'logbook');

  const route = checkIn && byId.get(checkIn.routeId);
  if (!route) return <NotFoundScreen />;

  const { id } = checkIn;
  const initial = formFieldsOf(checkIn);

  async function remove(): Promise<boolean> {
    const photos = privatePhotos.map((photo): Write => ({
      kind: 'removePhoto',
      payload: { id: photo.id },
    }));

    return (await askToDelete()) && write(...photos, { kind: 'removeCheckIn', payload: { id } });
  }

  return (
    <CheckInEditor
      id={id}
      title={t('logbook.edit')}
      route={route}
      initial={initial}
      imported={checkIn.imported}
      toWrite={(values) => ({
        kind: 'editCheckIn',
        payload: { id, changes: climbChanges(initial, values) },
      })}
      onDelete={remove}
    />
  );
}

export function EditCheckInScreen({ id }: { id: string }): ReactNode {
  const checkIns = useRecords('checkIn');

  return checkIns && <Editor found={checkIns.find((checkIn) => checkIn.id === id)} />;
}
