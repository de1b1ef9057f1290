import { LIST_NOTE_MAX, listItemFormSchema } from '@cengia/core/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { TextField } from '@/src/components/ui/TextField';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useSchemaForm } from '@/src/hooks/ui/useSchemaForm';

import { NoteAudience } from './NoteAudience';
import type { KeptList } from './WithList';

export function ItemNoteScreen({
  list,
  items,
  routeId,
}: KeptList & { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const route = useCatalogue().byId.get(routeId);
  // As the form opened: what is being typed stays even if someone else removes the route.
  const [item] = useState(() => items.find((each) => each.routeId === routeId));
  const form = useSchemaForm(listItemFormSchema, { note: item?.note ?? '' });

  if (!item) return <NotFoundScreen />;

  return (
    <FormScreen
      form={form}
      title={t(item.note ? 'lists.editNote' : 'lists.addNote')}
      onSave={async ({ note }) =>
        note === item.note || (await write({ kind: 'editListItem', payload: { ...item, note } }))
      }
    >
      {route && <RouteRow route={route} />}
      <TextField
        control={form.control}
        name="note"
        label={t('lists.note')}
        limit={LIST_NOTE_MAX}
        autoFocus
        multiline
      />
      <NoteAudience list={list} />
    </FormScreen>
  );
}
