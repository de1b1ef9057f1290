import { MAX_QUERY_LENGTH } from '@cengia/core/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { LARGEST_SCALE } from '@/src/components/ui/Text';
import { useLargeText } from '@/src/hooks/ui/useLargeText';
import { shadows } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

interface Props {
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  /** Over the map. */
  floating?: boolean;
  /** Between buttons, where a small phone has no room for the whole prompt. */
  narrow?: boolean;
  /** For a search of something other than the catalogue. It is the field's name too. */
  prompt?: string;
  /** Stands in the field before its text, in the place of the prompt. */
  chip?: ReactNode;
}

export function SearchField(props: Props): ReactNode {
  const { value, onChange, onFocus, floating, narrow, prompt, chip } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);

  const isTight = useLargeText() || narrow;
  const placeholder = prompt ?? t(isTight ? 'search.shortPlaceholder' : 'search.placeholder');

  function focus(): void {
    setFocused(true);
    onFocus?.();
  }

  return (
    <View
      className={`flex-row items-center rounded-xl border bg-card ${focused ? 'border-pine' : 'border-line'} ${chip ? 'pl-1.5' : 'pl-3'}`}
      style={floating ? shadows.floating : shadows.card}
    >
      {chip}
      <View className="min-w-11 flex-1 justify-center">
        <TextInput
          role="searchbox"
          aria-label={prompt ?? t('search.field')}
          className="min-h-[46px] w-full py-2 pl-8 font-words text-[16px] text-ink outline-none"
          placeholder={chip ? undefined : placeholder}
          placeholderTextColor={palette.faint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={LARGEST_SCALE}
          maxLength={MAX_QUERY_LENGTH}
          value={value}
          onChangeText={onChange}
          onFocus={focus}
          onBlur={() => setFocused(false)}
        />
        <View className="pointer-events-none absolute left-0.5">
          <Icon as={Search} tone="faint" />
        </View>
      </View>
      {value !== '' && (
        <IconButton
          shape="bare"
          tone="faint"
          icon={X}
          label={t('search.clearText')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
