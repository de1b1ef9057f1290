import { MARKS } from '@cengia/core/checkins';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/src/components/ui/FieldError';
import { TextField } from '@/src/components/ui/TextField';
import type { ClimbControl } from '@/src/lib/logbook/climbForm';

export function TimesField({ control }: { control: ClimbControl }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const { setOff, back, totalMin } = useWatch({ control, name: 'times' });

  return (
    <View className="gap-2">
      <View className="-mx-1.5 flex-row flex-wrap gap-y-2">
        {MARKS.map((mark) => (
          <View key={mark} className="w-1/2 px-1.5">
            <TextField
              control={control}
              name={`times.${mark}`}
              label={t(`checkInForm.times.${mark}`)}
              placeholder="–:–"
              // Android has no such keypad, and shows its usual keyboard.
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
            />
          </View>
        ))}
      </View>
      <FieldError message={errors.times?.message ?? errors.times?.root?.message} />

      {(!setOff || !back || totalMin !== '') && (
        <TextField
          control={control}
          name="times.totalMin"
          label={t('checkInForm.times.totalMin')}
          placeholder={t('checkInForm.durationExample')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </View>
  );
}
