import type { Timetable } from '@cengia/core/plan';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { SunTimes } from '@/src/components/guide/SunTimes';
import { diagramColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

/** So much of the night shows at either end. */
const DUSK_MIN = 60;

/** The day's stages, laid over its daylight. The timetable says the same, so it is not read aloud. */
export function DayStrip({ timetable }: { timetable: Timetable }): ReactNode {
  const { faint } = usePalette();
  const { daylight, stops, start, end } = timetable;
  if (!daylight) return null;

  const { sunrise, sunset } = daylight;
  const first = Math.min(sunrise, start ?? sunrise) - DUSK_MIN;
  const last = Math.max(sunset, end ?? sunset) + DUSK_MIN;

  const share = (minutes: number): `${number}%` => `${(minutes / (last - first)) * 100}%`;
  const span = (from: number, to: number): ViewStyle => ({
    left: share(from - first),
    width: share(to - from),
  });

  return (
    <View className="gap-1.5">
      <View aria-hidden className="h-6 overflow-hidden rounded-full bg-line">
        <View className="absolute h-6 bg-card" style={span(sunrise, sunset)}>
          <View className="h-6 opacity-30" style={{ backgroundColor: diagramColours.sun }} />
        </View>
        {stops.map(({ name, route, time }, index) => {
          const until = stops[index + 1]?.time ?? null;
          if (time === null || until === null) return null;

          const isCable = name === 'start';

          return (
            <View
              key={name + route.id}
              className={`absolute rounded-sm ${isCable ? 'top-1.5 h-3' : 'top-2.5 h-1'}`}
              style={[
                span(time, until),
                { backgroundColor: isCable ? diagramColours.cable : faint },
              ]}
            />
          );
        })}
      </View>
      <SunTimes daylight={daylight} />
    </View>
  );
}
