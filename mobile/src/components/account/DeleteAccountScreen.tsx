import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Screen } from '@/src/components/ui/Screen';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useAttempt } from '@/src/hooks/remote/useAttempt';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { ExplainedError } from '@/src/lib/i18n/lookUp';
import { askToSignIn } from '@/src/store/signInRequest';
import { showToast } from '@/src/store/toasts';

import { DeletionEffects } from './DeletionEffects';
import { ExportRows } from './ExportRows';

/** Keyboards add capitals and spaces of their own. */
function spells(typed: string, word: string): boolean {
  return typed.normalize('NFC').replace(/\s/g, '').toUpperCase() === word;
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const online = useOnline();

  const word = t('account.deletion.word');
  const typed = z
    .string()
    .refine((text) => spells(text, word), t('account.deletion.mistyped', { word }));
  const { control, handleSubmit, reset } = useSchemaForm(z.object({ typed }), { typed: '' });

  async function deleteAccount(): Promise<void> {
    const outcome = await session.deleteAccount();

    if (outcome === 'deleted') {
      router.dismissTo('/');
      showToast(t('account.deletion.done'));
    } else if (outcome === 'signInNeeded') {
      // The word is asked for again, since the sign-in may be to another account.
      askToSignIn({ reason: t('account.deletion.signInAgain'), action: () => reset() });
    } else {
      throw new ExplainedError(t('account.deletion.unconfirmed'));
    }
  }

  const { attempt, error } = useAttempt({ mutationFn: deleteAccount });
  const submit = handleSubmit(() => attempt());

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <TextField
            control={control}
            name="typed"
            label={t('account.deletion.label', { word })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <FieldError message={error} />
          <Button
            kind="danger"
            label={t('account.deletion.action')}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      {!online && (
        <Banner
          icon={CloudOff}
          title={t('common.offline')}
          message={t('account.deletion.needsSignal')}
        />
      )}
      <DeletionEffects />
      <ExportRows />
    </Screen>
  );
}
