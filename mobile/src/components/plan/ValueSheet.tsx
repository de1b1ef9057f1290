import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/src/components/ui/Button';
import { Chip } from '@/src/components/ui/Chip';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import type { Typed } from '@/src/lib/plan/typed';

/** How one value of a day is asked for. */
export interface Question<Value> {
  title: string;
  fieldLabel: string;
  hint?: string;
  /** What the field holds at first. */
  text: string;
  schema: Typed<Value>;
  /** For a name. Otherwise the keypad is one for figures. */
  wantsWords?: boolean;
  /** The likely answers, which are one tap. */
  choices: { label: string; value: Value | null }[];
  onAnswer: (value: Value | null) => void;
}

function Form<Value>({ schema, text, choices, onAnswer, ...field }: Question<Value>): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ value: schema }), { value: text });
  const submit = form.handleSubmit(() => onAnswer(schema.parse(form.getValues('value'))));

  return (
    <>
      {field.hint !== undefined && (
        <Text variant="small" tone="faint">
          {field.hint}
        </Text>
      )}

      {choices.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {choices.map(({ label, value }) => (
            <Chip
              key={label}
              role="button"
              label={label}
              selected={text === (value === null ? '' : label)}
              onPress={() => onAnswer(value)}
            />
          ))}
        </View>
      )}

      <TextField
        control={form.control}
        name="value"
        label={field.fieldLabel}
        keyboardType={field.wantsWords ? 'default' : 'numbers-and-punctuation'}
        autoCapitalize={field.wantsWords ? 'words' : 'none'}
        // With no figure, which could be taken for a value.
        placeholder={field.wantsWords ? undefined : 'h:mm'}
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Button kind="main" label={t('common.done')} onPress={submit} />
    </>
  );
}

interface Props<Value> {
  question: Question<Value>;
  open: boolean;
  onClose: () => void;
}

export function ValueSheet<Value>({ question, ...sheet }: Props<Value>): ReactNode {
  function answer(value: Value | null): void {
    sheet.onClose();
    question.onAnswer(value);
  }

  return (
    <Sheet {...sheet} title={question.title}>
      <Form {...question} key={question.text} onAnswer={answer} />
    </Sheet>
  );
}
