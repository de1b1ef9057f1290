import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import logo from '@iconify-icons/logos/google-icon';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LARGEST_SCALE } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useBusyPress } from '@/src/hooks/ui/useBusyPress';
import { useThemeName } from '@/src/theme/usePalette';

const LOGO = `<svg viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`;

const COLOURS = {
  light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
  dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
};

/** Google verifies an app only if this button has its logo, colours and typeface, and not ours. */
export function GoogleButton({ onPress }: { onPress: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { color, ...surface } = COLOURS[useThemeName()];
  const [hasFont] = useFonts({ Roboto_500Medium });
  const { press, busy } = useBusyPress(onPress);

  return (
    <Touch
      className="min-h-12 flex-row items-center justify-center gap-3 rounded-full border px-4 py-2"
      style={surface}
      aria-label={t('auth.withGoogle')}
      aria-busy={busy}
      onPress={press}
    >
      <View aria-hidden>
        {busy ? <ActivityIndicator color={color} /> : <SvgXml xml={LOGO} width={22} height={22} />}
      </View>
      <Text
        className="shrink text-center text-[16px] leading-[22px]"
        style={{ color, fontFamily: hasFont ? 'Roboto_500Medium' : undefined }}
        maxFontSizeMultiplier={LARGEST_SCALE}
      >
        {t('auth.withGoogle')}
      </Text>
    </Touch>
  );
}
