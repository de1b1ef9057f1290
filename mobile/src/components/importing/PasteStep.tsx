import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useBackButton } from '@/src/hooks/ui/useBackButton';

interface Props {
  form: UseFormReturn<{ list: string }>;
  onRead: (list: string) => unknown;
  onBack: () => void;
  /** Why the list gave nothing. */
  children: ReactNode;
}

export function PasteStep({ form: { control }, onRead, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useWatch({ control, name: 'list' });

  useBackButton(onBack);

  return (
    <Screen
      title={t('importing.paste')}
      onBack={onBack}
      footer={
        <Button
          kind="main"
          label={t('importing.readList')}
          disabled={list.trim() === ''}
          onPress={() => onRead(list)}
        />
      }
    >
      {children}
      <TextField
        control={control}
        name="list"
        label={t('importing.list')}
        placeholder={t('importing.example')}
        autoCorrect={false}
        multiline
      />
      <Text variant="small" tone="faint">
        {t('importing.pasteHint')}
      </Text>
    </Screen>
  );
}
