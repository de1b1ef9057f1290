import type { Daylight, Leg } from '@cengia/core/daylight';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/src/components/ui/Icon';
import { usePalette } from '@/src/theme/usePalette';

import { stageColours } from './stageColours';

/** How much night shows at either end, as a share of the day. */
const NIGHT_SHOWN = 0.1;

interface Props {
  daylight: Daylight;
  legs: Leg[];
}

/** The outing under the sun's arc. The text around it says the same, so it is not read aloud. */
export function DayBar({ daylight: { sunrise, sunset }, legs }: Props): ReactNode {
  const { rust } = usePalette();

  const night = (sunset - sunrise) * NIGHT_SHOWN;
  const first = Math.min(sunrise, legs[0]?.from ?? sunrise) - night;
  const span = sunset + night - first;

  function stretch(from: number, minutes: number): ViewStyle {
    return { left: `${((from - first) / span) * 100}%`, width: `${(minutes / span) * 100}%` };
  }

  const day = stretch(sunrise, sunset - sunrise);

  return (
    <View aria-hidden>
      <View className="h-11 flex-row items-end justify-between pb-1">
        <Icon as={Moon} tone="faint" size={14} />
        <View className="absolute inset-y-0" style={day}>
          <Svg width="100%" height="100%" viewBox="0 0 2 1" preserveAspectRatio="none">
            <Path d="M0 1 Q1 -1 2 1 Z" fill={rust} fillOpacity={0.16} />
          </Svg>
        </View>
        <Icon as={Moon} tone="faint" size={14} />
      </View>

      <View className="h-7 overflow-hidden rounded-md bg-well">
        <View className="absolute inset-y-0 border border-line bg-raised" style={day} />
        {legs.map(({ stage, from, minutes }) => (
          <View
            key={stage}
            className={`absolute inset-y-1 rounded-sm ${stageColours[stage]}`}
            style={stretch(from, minutes)}
          />
        ))}
      </View>
    </View>
  );
}
