import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { shadows } from '@/src/theme/tokens';

interface Props {
  /** Over a map or a picture. */
  floating?: boolean;
  /** For the unlock screen, which hides the router's screens and so shows the card itself. */
  onPress?: () => void;
}

function openCard(): void {
  router.navigate('/emergency');
}

export function EmergencyButton({ floating, onPress = openCard }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Touch
      aria-label={t('emergency.open')}
      className="h-11 min-w-11 items-center justify-center rounded-full border border-alarm bg-card px-1.5"
      style={floating && shadows.floating}
      onPress={onPress}
    >
      <Text variant="small" tone="alarm" maxFontSizeMultiplier={1.15} className="font-figure">
        SOS
      </Text>
    </Touch>
  );
}
