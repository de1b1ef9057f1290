import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/src/components/ui/FieldError';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { shadows } from '@/src/theme/tokens';

/** Hands 112 to the phone's dialler, which asks for one more tap before it calls. */
export function CallButton(): ReactNode {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  return (
    <>
      <FieldError message={failed ? t('emergency.noDialler') : null} />
      <Touch
        className="min-h-16 flex-row items-center justify-center gap-3 rounded-xl bg-alarm px-4"
        style={shadows.action}
        onPress={() => void openURL('tel:112').catch(() => setFailed(true))}
      >
        <Icon as={Phone} tone="inverse" size={24} filled />
        <Text variant="heading" tone="inverse" className="shrink">
          {t('emergency.call')}
        </Text>
      </Touch>
    </>
  );
}
