import { CHECK_IN_NOTE_MAX, type CheckInForm, checkInFormSchema } from '@cengia/core/checkins';
import type { Route } from '@cengia/core/routes';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConditionChips } from '@/src/components/conditions/ConditionChips';
import { HiddenMark } from '@/src/components/conditions/HiddenMark';
import { RouteRow } from '@/src/components/route/RouteRow';
import { Card } from '@/src/components/ui/Card';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Section } from '@/src/components/ui/Section';
import { StarPicker } from '@/src/components/ui/StarPicker';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useAskIfRepeat } from '@/src/hooks/logbook/useAskIfRepeat';
import { useCheckInPhotos } from '@/src/hooks/logbook/useCheckInPhotos';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import { useSchemaForm } from '@/src/hooks/ui/useSchemaForm';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';

import { PastDayField } from './PastDayField';
import { PhotosField } from './PhotosField';

interface Props {
  id: string;
  title: string;
  route: Route;
  initial: CheckInForm;
  /** Other members see neither an imported climb nor its conditions. */
  imported?: boolean;
  toWrite: (values: CheckInForm) => Write;
  /** Gives true once it is done, and the form then closes. */
  onDelete?: () => Promise<boolean>;
}

export function CheckInEditor(props: Props): ReactNode {
  const { id, title, route, initial, imported, toWrite, onDelete } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const askIfRepeat = useAskIfRepeat(id, route.id);
  const today = useToday();
  const form = useSchemaForm(checkInFormSchema, initial);
  const { control } = form;
  const { errors } = useFormState({ control });
  const photos = useCheckInPhotos(id, route.id);
  const [noteOpen, setNoteOpen] = useState(initial.note !== null);

  const date = useController({ control, name: 'date' }).field;
  const rating = useController({ control, name: 'rating' }).field;
  const conditions = useController({ control, name: 'conditions' }).field;

  async function save(values: CheckInForm): Promise<boolean> {
    // A day that was logged further east can still be tomorrow here.
    if (values.date > today && values.date !== initial.date) {
      form.setError('date', { message: t('logbook.refusal.future_date') });
      return false;
    }

    return (await askIfRepeat(values.date)) && write(toWrite(values), ...photos.writes);
  }

  return (
    <FormScreen
      form={form}
      title={title}
      saveLabel={t('logbook.save')}
      hasOtherChanges={photos.preparing || photos.writes.length > 0}
      saveDisabled={photos.preparing}
      deletion={onDelete && { label: t('logbook.delete'), run: onDelete }}
      onSave={save}
      onSaved={() => showToast(t('logbook.saved'))}
    >
      <RouteRow route={route} />
      <PastDayField value={date.value} onChange={date.onChange} error={errors.date?.message} />

      <PhotosField {...photos} />

      <Section title={t('logbook.rating')}>
        <StarPicker label={t('logbook.rating')} value={rating.value} onChange={rating.onChange} />
      </Section>

      {!imported && <ConditionChips value={conditions.value} onChange={conditions.onChange} />}
      <HiddenMark id={id} />

      {noteOpen ? (
        <TextField
          control={control}
          name="note"
          label={t('logbook.note')}
          limit={CHECK_IN_NOTE_MAX}
          multiline
          autoFocus={initial.note === null}
        />
      ) : (
        <Card className="mt-1 flex-row items-center gap-2" onPress={() => setNoteOpen(true)}>
          <Icon as={PenLine} tone="faint" size={18} />
          <Text tone="faint" className="shrink">
            {t('logbook.addNote')}
          </Text>
        </Card>
      )}

      {!imported && <Note icon={Eye} text={t('logbook.onProfile')} />}
    </FormScreen>
  );
}
