import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

interface Props<Value> {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: readonly NoInfer<Value>[];
  /** Gives the chosen ones in the order of `options`. */
  onChange: (value: NoInfer<Value>[]) => void;
}

/** Any number of choices among a few. */
export function CheckboxChips<Value extends string>(props: Props<Value>): ReactNode {
  const { options, labelOf, value, onChange } = props;

  function toggle(tapped: Value): void {
    onChange(options.filter((option) => value.includes(option) !== (option === tapped)));
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          selected={value.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </View>
  );
}
