import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import { SignInButton } from '@/src/components/auth/SignInButton';
import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { EmergencyCard } from '@/src/components/emergency/EmergencyCard';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useUnlock } from '@/src/hooks/account/useLock';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useBackButton } from '@/src/hooks/ui/useBackButton';
import { shadows } from '@/src/theme/tokens';

import { Cover } from './Cover';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { step, error, ask } = useUnlock();
  const [cardOpen, setCardOpen] = useState(false);
  const closeCard = (): void => setCardOpen(false);

  // Neither the back button nor the keyboard may reach the screens behind.
  useBackButton(cardOpen ? closeCard : BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  if (cardOpen) {
    return (
      <View className="absolute inset-0">
        <EmergencyCard onBack={closeCard} />
      </View>
    );
  }

  return (
    <Cover action={<EmergencyButton floating onPress={() => setCardOpen(true)} />}>
      <View
        className="-mt-8 h-16 w-16 items-center justify-center self-center rounded-full border border-line bg-card"
        style={shadows.card}
      >
        <Icon as={LockKeyhole} tone="pine" size={26} />
      </View>

      <View className="items-center gap-1.5 pb-2">
        <Text role="heading" variant="heading" className="text-center">
          {t(step === 'signIn' ? 'lock.signInTitle' : 'lock.title')}
        </Text>
        <Text aria-live="polite" tone="faint" className="text-center">
          {t(`lock.message.${step}`)}
        </Text>
        <FieldError message={error} />
      </View>

      {step === 'signIn' ? (
        <>
          <SignInButton />
          <Button icon={KeyRound} label={t('lock.withPasscode')} onPress={ask} />
          <Button
            kind="quiet"
            label={t('lock.asGuest')}
            onPress={() => session.continueAsGuest()}
          />
        </>
      ) : (
        <Button kind="main" icon={Fingerprint} label={t(`lock.action.${step}`)} onPress={ask} />
      )}
    </Cover>
  );
}
