import { LIST_NOTE_MAX } from '@cengia/core/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useGroupNotes } from '@/src/hooks/lists/useGroupNotes';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';

import { NoteAudience } from './NoteAudience';
import { NOTE_FORMS } from './noteForms';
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
  const notesOn = useGroupNotes();
  const { kind, schema, add, edit } = NOTE_FORMS[list.groupId ? 'group' : 'personal'];
  const [opened] = useState(item && list.groupId ? notesOn(item).own : item?.note);
  const form = useSchemaForm(schema, { note: opened ?? '' });

  if (!item) return <NotFoundScreen />;

  return (
    <FormScreen
      form={form}
      title={t(opened ? edit : add)}
      onSave={async ({ note }) =>
        note === opened || (await write({ kind, payload: { ...item, note } }))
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
      <NoteAudience isOwn list={list} />
    </FormScreen>
  );
}
