import { gradeText } from '@cengia/core/grades';
import { GRADES } from '@cengia/core/routes';
import { readGrade } from '@cengia/core/typed';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/src/components/ui/FieldError';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

/** The chips hold the grade. Typing one from a sign or a guidebook only chooses among them. */
export function GradeField(): ReactNode {
  const { t } = useTranslation();
  const scale = useGradeScale();
  const { field, fieldState } = useController<RouteFormValues, 'difficulty'>({
    name: 'difficulty',
  });

  const { control, setValue } = useForm({ defaultValues: { typed: '' } });
  const typed = useWatch({ control, name: 'typed' });
  const typedGrade = readGrade(typed);

  return (
    <Section title={t('facts.difficulty')}>
      <RadioChips
        label={t('facts.difficulty')}
        options={GRADES}
        labelOf={(grade) => gradeText(grade, scale)}
        value={field.value}
        onChange={(grade) => {
          setValue('typed', '');
          field.onChange(grade);
        }}
      />
      <FieldError message={fieldState.error?.message} />
      <TextField
        control={control}
        name="typed"
        label={t('routeForm.otherGrade')}
        placeholder="C/D, 4+, MD"
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => {
          setValue('typed', text);
          field.onChange(readGrade(text) ?? field.value);
        }}
      />
      {typed.trim() !== '' && (
        <Text variant="caption" tone={typedGrade ? 'faint' : 'alarm'}>
          {typedGrade
            ? t('routeForm.readAs', { value: `K${typedGrade}` })
            : t('routeForm.fault.otherGrade')}
        </Text>
      )}
    </Section>
  );
}
