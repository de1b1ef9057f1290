import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Touch } from './Touch';

const STEPS = [1, 2, 3, 4, 5];

interface Props {
  label: string;
  value: number | null;
  /** Tapping the chosen star again gives null. */
  onChange: (rating: number | null) => void;
}

export function StarPicker({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
      {STEPS.map((step) => (
        <Touch
          key={step}
          role="radio"
          aria-label={t('common.stars', { count: step })}
          aria-checked={step === value}
          className="h-11 w-11 items-center justify-center"
          onPress={() => onChange(step === value ? null : step)}
        >
          <Icon as={Star} tone="rust" size={30} filled={step <= (value ?? 0)} />
        </Touch>
      ))}
    </View>
  );
}
