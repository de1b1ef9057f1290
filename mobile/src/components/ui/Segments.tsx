import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { shadows } from '@/src/theme/tokens';

import { Text } from './Text';
import { Touch } from './Touch';

const ONE_WORD_WIDTH = 64;

interface Props<Value> {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  /** Makes it the answer to this question, for a screen reader too, and no set of tabs. */
  question?: string;
  /** Gives it a width. With none, a phone lets it take its whole row. */
  sharesRow?: boolean;
  className?: string;
}

/** Switches between a few views of one screen. */
export function Segments<Value extends string>(props: Props<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = props.options.length * ONE_WORD_WIDTH * Math.max(fontScale, 1);

  return (
    <View
      role={props.question ? 'radiogroup' : 'tablist'}
      aria-label={props.question}
      className={`max-w-full flex-row flex-wrap rounded-xl bg-well ${props.className ?? ''}`}
      style={props.sharesRow && { width }}
    >
      {props.options.map((option) => {
        const selected = option === props.value;

        return (
          <Touch
            key={option}
            role={props.question ? 'radio' : 'tab'}
            {...(props.question ? { 'aria-checked': selected } : { 'aria-selected': selected })}
            className="min-h-11 flex-auto p-[3px]"
            onPress={() => props.onChange(option)}
          >
            <View
              className={`grow justify-center rounded-[9px] px-1 ${selected ? 'bg-raised' : 'bg-well'}`}
              style={selected && shadows.card}
            >
              <Text
                variant={selected ? 'smallStrong' : 'small'}
                tone={selected ? 'ink' : 'faint'}
                className="text-center"
              >
                {props.labelOf(option)}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
