import { ANSWER_NOTE_MAX, answerChangesSchema, type Outing } from '@cengia/core/outings';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/src/components/ui/FormScreen';
import { Note } from '@/src/components/ui/Note';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useOwnPart } from '@/src/hooks/outings/useOutings';
import { useWrite } from '@/src/hooks/sync/useWrite';

const noteSchema = answerChangesSchema.pick({ note: true });

export function OutingNoteScreen({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useSchemaForm(noteSchema, { note: useOwnPart(outing)?.note ?? '' });

  return (
    <FormScreen
      title={t('outings.note.title')}
      form={form}
      onSave={(changes) =>
        write({ kind: 'answerOuting', payload: { outingId: outing.id, changes } })
      }
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="note"
            label={t('outings.note.label')}
            placeholder={t('outings.note.placeholder')}
            limit={ANSWER_NOTE_MAX}
            autoFocus
            onSubmitEditing={submit}
          />
          <Note icon={Eye} text={t('outings.note.audience')} />
        </>
      )}
    </FormScreen>
  );
}
