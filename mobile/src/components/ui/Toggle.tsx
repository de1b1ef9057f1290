import { Switch } from '@gluestack-ui/themed/build/components/Switch';
import type { ReactNode } from 'react';

import { palettes } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The platform's switch, for the end of a `Row`. */
export function Toggle({ label, value, onChange, disabled }: Props): ReactNode {
  const palette = usePalette();
  const thumb = { thumbColor: palettes.light.card, activeThumbColor: palettes.light.card };

  return (
    <Switch
      {...thumb}
      // Only View, Text, TextInput and Pressable turn `aria-*` into what a phone reads.
      accessibilityLabel={label}
      trackColor={{ true: palette.pine, false: palette.contour }}
      hitSlop={12}
      value={value}
      isDisabled={disabled}
      onToggle={onChange}
    />
  );
}
