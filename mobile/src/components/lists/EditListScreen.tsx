import type { List, ListForm } from '@cengia/core/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/src/hooks/sync/useWrite';
import { changedFields } from '@/src/utils/changedFields';

import { ListEditor } from './ListEditor';
import { NoteAudience } from './NoteAudience';

export function EditListScreen({ list }: { list: List }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  // As the form opened, so that a field which a sync changes meanwhile is not sent back.
  const [opened] = useState(list);

  async function save(values: ListForm): Promise<boolean> {
    const changes = changedFields(opened, values);
    if (Object.keys(changes).length === 0) return true;

    const basedOn = list.groupId ? { note: opened.note } : undefined;

    return await write({ kind: 'editList', payload: { id: list.id, changes, basedOn } });
  }

  return (
    <ListEditor
      title={t(list.groupId ? 'groups.note' : 'lists.edit')}
      initial={{ name: opened.name, note: opened.note ?? '' }}
      noteOnly={list.groupId !== null}
      onSave={save}
    >
      <NoteAudience list={list} />
    </ListEditor>
  );
}
