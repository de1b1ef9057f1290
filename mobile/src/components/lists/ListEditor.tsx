import { LIST_NAME_MAX, LIST_NOTE_MAX, type ListForm, listFormSchema } from '@cengia/core/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, type Saving } from '@/src/components/ui/FormScreen';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';

interface Props extends Saving<ListForm> {
  initial: ListForm;
  /** For a group's list, which goes by the group's name. */
  noteOnly?: boolean;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function ListEditor({ initial, noteOnly, children, ...saving }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(listFormSchema, initial);

  return (
    <FormScreen form={form} {...saving}>
      {!noteOnly && (
        <TextField
          control={form.control}
          name="name"
          label={t('lists.name')}
          placeholder={t('lists.namePlaceholder')}
          limit={LIST_NAME_MAX}
          autoFocus={initial.name === ''}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('lists.note')}
        placeholder={t('lists.notePlaceholder')}
        limit={LIST_NOTE_MAX}
        autoFocus={noteOnly}
        multiline
      />
      {children}
    </FormScreen>
  );
}
