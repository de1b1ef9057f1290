import { writeClockTime } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import { MEETING_PLACE_MAX, type Outing } from '@cengia/core/outings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { DayField } from '@/src/components/ui/DayField';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useOrganises } from '@/src/hooks/outings/useOutings';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { type Arrangements, arrangementsSchema } from '@/src/lib/outings/forms';
import { changedFields } from '@/src/utils/changedFields';

const NO_GROUP = 'none';

/** Bad weather moves a day to the next, or by a week. */
const LIKELY_MOVES = [0, 1, 7];

export function EditOutingScreen({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const today = useToday();
  const organises = useOrganises(outing);
  const groupNames = new Map(useRecords('group')?.map(({ id, name }) => [id, name]));
  const asked = useLocalSearchParams<{ group?: string }>().group;
  const offeredTo = asked !== undefined && groupNames.has(asked) ? asked : undefined;

  const form = useSchemaForm(arrangementsSchema(t), {
    date: outing.date,
    groupId: offeredTo ?? outing.groupId,
    meetAt: outing.meetAt === null ? '' : writeClockTime(outing.meetAt),
    meetingPlace: outing.meetingPlace ?? '',
    places: String(outing.places ?? ''),
  });
  const { control } = form;
  const date = useController({ control, name: 'date' }).field;
  const group = useController({ control, name: 'groupId' }).field;
  if (!organises) return <NotFoundScreen />;

  const nearDays = LIKELY_MOVES.map((days) => shiftDay(outing.date, days))
    .filter((day) => day === outing.date || day >= today)
    .map((day) => ({ day, label: format.day(day, 'withWeekday') }));

  async function save(values: Arrangements): Promise<boolean> {
    const changes = changedFields(outing, values);
    if (Object.keys(changes).length === 0) return true;

    return write({ kind: 'editOuting', payload: { id: outing.id, changes } });
  }

  return (
    <FormScreen
      title={t(offeredTo ? 'outings.plan' : 'outingForm.title')}
      saveLabel={offeredTo && group.value ? t('outingForm.offer') : undefined}
      hasOtherChanges={offeredTo !== undefined}
      form={form}
      onSave={save}
    >
      <DayField
        label={t('daylight.day')}
        value={date.value}
        onChange={date.onChange}
        nearDays={nearDays}
        earliest={today}
      />
      <TextField
        control={control}
        name="meetAt"
        label={t('outingForm.meetAt')}
        placeholder="06:30"
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        control={control}
        name="meetingPlace"
        label={t('outingForm.meetingPlace')}
        limit={MEETING_PLACE_MAX}
      />
      <TextField
        control={control}
        name="places"
        label={t('outingForm.places')}
        placeholder={t('outingForm.noLimit')}
        keyboardType="number-pad"
      />

      {groupNames.size > 0 && (
        <Section title={t('outingForm.group')}>
          <RadioChips
            label={t('outingForm.group')}
            options={[NO_GROUP, ...groupNames.keys()]}
            labelOf={(id) => groupNames.get(id) ?? t('outingForm.noGroup')}
            value={group.value ?? NO_GROUP}
            onChange={(id) => group.onChange(id === NO_GROUP ? null : id)}
          />
          <Text variant="caption" tone="faint">
            {t('outingForm.groupHint')}
          </Text>
        </Section>
      )}
    </FormScreen>
  );
}
