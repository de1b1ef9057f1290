import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Dialog } from '@/src/components/ui/Dialog';
import { Text } from '@/src/components/ui/Text';
import { useOpenQuestion } from '@/src/store/confirmation';

/** Shows the question of `askToConfirm`. */
export function Confirmation(): ReactNode {
  const { t } = useTranslation();
  const question = useOpenQuestion();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;

  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text tone="faint">{message}</Text>
      <View className="gap-2 pt-2">
        <Button
          kind={destructive ? 'danger' : 'main'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
      </View>
    </Dialog>
  );
}
