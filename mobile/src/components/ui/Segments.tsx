import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../../theme/tokens';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

/** Switches between a few views of one screen. */
export function Segments<Value extends string>(props: Props<Value>): ReactNode {
  return (
    <View role="tablist" className={`flex-row rounded-xl bg-well ${props.className ?? ''}`}>
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;

        return (
          <Touch
            key={value}
            role="tab"
            aria-selected={selected}
            className="min-h-11 flex-auto p-[3px]"
            onPress={() => props.onChange(value)}
          >
            <View
              className={`grow justify-center rounded-[9px] px-2 ${selected ? 'bg-raised' : 'bg-well'}`}
              style={selected && shadows.card}
            >
              <Text
                variant={selected ? 'smallStrong' : 'small'}
                tone={selected ? 'ink' : 'faint'}
                className="text-center"
              >
                {label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
