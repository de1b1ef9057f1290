import { MAX_QUERY_LENGTH } from '@cengia/core/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { LARGEST_SCALE } from '@/src/components/ui/Text';
import { shadows } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

interface Props {
  value: string;
  onChange: (value: string) => void;
  /** Over the map. */
  floating?: boolean;
  /** Between buttons, where a small phone has no room for the whole prompt. */
  narrow?: boolean;
  /** For a search of something other than the catalogue. It is the field's name too. */
  prompt?: string;
}

export function SearchField({ value, onChange, floating, narrow, prompt }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={prompt ?? t('search.field')}
        className={`min-h-12 rounded-xl border border-line bg-card py-2 pl-11 font-words text-[16px] text-ink outline-none focus:border-pine ${value ? 'pr-11' : 'pr-2'}`}
        style={floating ? shadows.floating : shadows.card}
        placeholder={prompt ?? t(narrow ? 'search.shortPlaceholder' : 'search.placeholder')}
        placeholderTextColor={palette.faint}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LARGEST_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon as={Search} tone="faint" />
      </View>
      {value !== '' && (
        <View className="absolute right-0.5">
          <IconButton
            shape="bare"
            tone="faint"
            icon={X}
            label={t('search.clearText')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
