import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackToUnlock } from '@/src/components/lock/BackToUnlock';
import { FieldError } from '@/src/components/ui/FieldError';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useSignIn } from '@/src/hooks/account/useSignIn';
import { useLegalUrl } from '@/src/hooks/ui/useLegalUrl';

import { GoogleButton } from './GoogleButton';

/** The one way in, with the terms that signing in accepts. */
export function SignInButton({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { t } = useTranslation();
  const legalUrl = useLegalUrl();
  const { attempt: signIn, error } = useSignIn(onSignedIn);

  return (
    <View className="gap-3">
      <FieldError message={error} />
      <GoogleButton onPress={signIn} />
      <BackToUnlock onUnlocked={onSignedIn} />

      <View>
        <Text variant="caption" tone="faint" className="text-center">
          {t('auth.acceptance')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-5">
          {(['terms', 'privacy'] as const).map((page) => (
            <Touch
              key={page}
              role="link"
              className="min-h-11 justify-center"
              onPress={() => void openBrowserAsync(legalUrl(page))}
            >
              <Text variant="caption" tone="pine" className="font-strong underline">
                {t(`auth.${page}`)}
              </Text>
            </Touch>
          ))}
        </View>
      </View>
    </View>
  );
}
