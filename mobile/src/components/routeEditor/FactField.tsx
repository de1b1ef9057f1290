import type { ReactNode } from 'react';
import { type FieldPathByValue, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import type { FactInWords, RouteFormValues } from '@/src/lib/routeForm/values';

interface Props extends TextInputProps {
  name: FieldPathByValue<RouteFormValues, string | null>;
  label: string;
  limit?: number;
  /** A line under the field, such as how its text has been understood. */
  remark?: (text: string) => string | undefined;
}

/** A field of the route form that surrounds it. */
export function TypedField({ remark, ...props }: Props): ReactNode {
  const { control } = useFormContext<RouteFormValues>();
  const text = useWatch({ control, name: props.name });
  const line = remark?.(text ?? '');

  return (
    <View className="gap-1">
      <TextField control={control} autoCorrect={props.multiline ?? false} {...props} />
      {line !== undefined && (
        <Text variant="caption" tone="faint">
          {line}
        </Text>
      )}
    </View>
  );
}

/** A field that is labelled with its fact's name. */
export function FactField(props: Omit<Props, 'label'> & { name: FactInWords }): ReactNode {
  const { t } = useTranslation();

  return <TypedField label={t(`facts.${props.name}`)} {...props} />;
}

/** Short fields two to a row, or one to a row on a narrow screen. */
export function FieldPairs({ children }: { children: ReactNode[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {children.flat().map((field, place) => (
        <View key={place} className="grow basis-[140px]">
          {field}
        </View>
      ))}
    </View>
  );
}

/** Fields whose short labels make sense under one heading. */
export function FieldGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} className="gap-1 pt-2">
      <Text role="heading" variant="smallStrong">
        {title}
      </Text>
      {children}
    </View>
  );
}
