import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice among a few. */
export function RadioChips<Value extends string | number>(props: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-1.5">
      {props.options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={props.labelOf(option)}
          selected={option === props.value}
          onPress={() => props.onChange(option)}
        />
      ))}
    </View>
  );
}
