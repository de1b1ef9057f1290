import { textLength } from '@cengia/core/fields';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/src/theme/usePalette';

import { FieldError } from './FieldError';
import { LARGEST_SCALE, Text } from './Text';

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shows a counter. Typing past the limit is allowed, so that pasted text is never cut off. */
  limit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  limit,
  ...input
}: Props<Values, Output>): ReactNode {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  const text = String(value ?? '');
  const length = textLength(text);
  const border = fieldState.error ? 'border-alarm' : 'border-line focus:border-pine';

  // Long text scrolls within the field, which so fits above the keyboard of a small phone.
  const height = input.multiline ? 'max-h-48 min-h-28' : 'min-h-12';

  return (
    <View className="gap-2 pt-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {limit !== undefined && (
          <Text variant="digits" tone={length > limit ? 'alarm' : 'faint'}>
            {`${length}/${limit}`}
          </Text>
        )}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        className={`rounded-xl border bg-card px-3.5 py-3 font-words text-[16px] text-ink outline-none ${border} ${height}`}
        maxFontSizeMultiplier={LARGEST_SCALE}
        placeholderTextColor={palette.faint}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
