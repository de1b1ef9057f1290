import { type CheckInForm, type ClimbTimes, isPublic, MARKS } from '@cengia/core/checkins';
import type { RecordedDay } from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AudienceField } from '@/src/components/climbForm/AudienceField';
import { ClimbDateField } from '@/src/components/climbForm/ClimbDateField';
import { PartnersField } from '@/src/components/climbForm/PartnersField';
import { PrivateDetails } from '@/src/components/climbForm/PrivateDetails';
import { RatingField } from '@/src/components/climbForm/RatingField';
import { ConditionChips } from '@/src/components/conditions/ConditionChips';
import { HiddenMark } from '@/src/components/conditions/HiddenMark';
import { RecordingField } from '@/src/components/recordings/RecordingField';
import { RouteRow } from '@/src/components/route/RouteRow';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Icon } from '@/src/components/ui/Icon';
import { useAskIfRepeat } from '@/src/hooks/logbook/useAskIfRepeat';
import { useCheckInPhotos } from '@/src/hooks/logbook/useCheckInPhotos';
import { useClimbForm } from '@/src/hooks/logbook/useClimbForm';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { typedTimesSchema } from '@/src/lib/logbook/climbForm';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';

import { PhotosField } from './PhotosField';

export interface CheckInEditorProps {
  id: string;
  title: string;
  route: Route;
  initial: CheckInForm;
  imported?: boolean;
  /** Tells the day in the route's place, from the times as the form now has them. */
  header?: (times: ClimbTimes | null) => ReactNode;
  toWrite: (values: CheckInForm) => Write;
  /** Runs after the form has closed. */
  onSaved?: () => void;
  /** Gives true once it is done, and the form then closes. */
  onDelete?: () => Promise<boolean>;
}

export function CheckInEditor(props: CheckInEditorProps): ReactNode {
  const { id, route, initial, imported = false, header, toWrite, onDelete } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const askIfRepeat = useAskIfRepeat(id, route.id);
  const form = useClimbForm(initial);
  const { control } = form;
  const photos = useCheckInPhotos(id, route.id);

  const conditions = useController({ control, name: 'conditions' }).field;
  const [datePrecision, keptPrivate, times] = useWatch({
    control,
    name: ['datePrecision', 'keptPrivate', 'times'],
  });
  const readTimes = typedTimesSchema(t).safeParse(times);

  async function save(values: CheckInForm): Promise<boolean> {
    const maySave = values.datePrecision !== 'day' || (await askIfRepeat(values.date));

    return maySave && write(toWrite(values), ...photos.writes);
  }

  function fillFrom(day: RecordedDay): void {
    const options = { shouldDirty: true, shouldValidate: true };

    form.setValue('datePrecision', 'day', options);
    form.setValue('date', day.date, options);

    // What the recording cannot tell stays as it was typed.
    for (const mark of MARKS) {
      const time = day.times[mark];
      if (time) form.setValue(`times.${mark}`, time, options);
    }
  }

  function onSaved(): void {
    showToast(t('logbook.saved'));
    props.onSaved?.();
  }

  const dayAndPhotos = (
    <>
      <ClimbDateField control={control} />
      <PhotosField {...photos} keptPrivate={keptPrivate} />
    </>
  );

  return (
    <FormScreen
      form={form}
      title={props.title}
      saveLabel={t('logbook.save')}
      hasOtherChanges={photos.preparing || photos.writes.length > 0}
      saveDisabled={photos.preparing}
      deletion={onDelete && { label: t('logbook.delete'), run: onDelete }}
      onSave={save}
      onSaved={onSaved}
    >
      {header ? (
        header(readTimes.success ? readTimes.data : initial.times)
      ) : (
        <RouteRow
          route={route}
          end={onDelete && <Icon as={ChevronRight} tone="faint" size={18} />}
          onPress={onDelete && (() => router.push(`/route/${route.id}`))}
        />
      )}
      {header ? <PartnersField control={control} /> : dayAndPhotos}
      <RatingField control={control} />

      {!imported && datePrecision === 'day' && (
        <ConditionChips
          title={keptPrivate ? t('checkInForm.ownConditions') : undefined}
          value={conditions.value}
          onChange={conditions.onChange}
        />
      )}
      <HiddenMark id={id} />
      {header && dayAndPhotos}

      <PrivateDetails control={control} initial={initial} afterTheDay={header !== undefined} />
      <RecordingField route={route} onRead={fillFrom} />
      <AudienceField
        control={control}
        isShown={isPublic({ imported, datePrecision, keptPrivate })}
      />
    </FormScreen>
  );
}
