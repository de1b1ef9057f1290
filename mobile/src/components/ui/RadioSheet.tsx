import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  open: boolean;
  title: string;
  onClose: () => void;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** One choice among a few, in a sheet. Choosing closes it. */
export function RadioSheet<Value extends string | null>(props: Props<Value>): ReactNode {
  const { options, labelOf, value, onChange, ...sheet } = props;

  function choose(option: Value): void {
    sheet.onClose();
    onChange(option);
  }

  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <Touch
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            className="min-h-12 flex-row items-center gap-3"
            onPress={() => choose(option)}
          >
            <Text variant={option === value ? 'name' : 'body'} className="flex-1">
              {labelOf(option)}
            </Text>
            {option === value && <Icon as={Check} tone="pine" />}
          </Touch>
        ))}
      </View>
    </Sheet>
  );
}
