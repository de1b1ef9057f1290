import type { CheckIn, CheckInForm } from '@cengia/core/checkins';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useAskToDelete } from '@/src/hooks/sync/useAskToDelete';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Write } from '@/src/lib/sync/kinds';
import { changedFields } from '@/src/utils/changedFields';

import { CheckInEditor } from './CheckInEditor';

function Editor({ found }: { found: CheckIn | undefined }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const askToDelete = useAskToDelete('logbook');
  const { byId } = useCatalogue();
  // As it was when the form opened: a sync must not pull the form from under the member's thumbs.
  const [checkIn] = useState(found);

  const route = checkIn && byId.get(checkIn.routeId);
  if (!route) return <NotFoundScreen />;

  const { id, date, datePrecision, note, rating, conditions, times, partners, keptPrivate } =
    checkIn;
  const initial = { date, datePrecision, note, rating, conditions, times, partners, keptPrivate };

  function toWrite(values: CheckInForm): Write {
    return { kind: 'editCheckIn', payload: { id, changes: changedFields(initial, values) } };
  }

  async function remove(): Promise<boolean> {
    return (await askToDelete()) && write({ kind: 'removeCheckIn', payload: { id } });
  }

  return (
    <CheckInEditor
      id={id}
      title={t('logbook.edit')}
      route={route}
      initial={initial}
      imported={checkIn.imported}
      toWrite={toWrite}
      onDelete={remove}
    />
  );
}

export function EditCheckInScreen({ id }: { id: string }): ReactNode {
  const checkIns = useRecords('checkIn');

  return checkIns && <Editor found={checkIns.find((checkIn) => checkIn.id === id)} />;
}
