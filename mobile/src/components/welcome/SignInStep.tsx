import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SignInButton } from '@/src/components/auth/SignInButton';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';

import { LedgePicture } from './pictures/LedgePicture';

export function SignInStep({ onGuest }: { onGuest: () => unknown }): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerClassName="grow p-4">
      <Card className="mb-4 grow gap-0 p-0">
        <View className="min-h-32 grow">
          <LedgePicture />
        </View>
        <View className="gap-2 p-4">
          <Text role="heading" variant="heading">
            {t('welcome.signInTitle')}
          </Text>
          <Text tone="faint">{t('auth.why')}</Text>
        </View>
      </Card>

      <SignInButton />
      <Button label={t('welcome.asGuest')} onPress={onGuest} />
    </ScrollView>
  );
}
