import { PARTS_OF_DAY, type SunSample, type WallSun } from '@cengia/core/daylight';
import { area, line } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { diagramColours, fonts } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const HEIGHT = 108;
const FLOOR = 88;
const MARGIN = 8;
const HOURS = [6, 9, 12, 15, 18, 21];

/** The sun's path, and the skyline in its direction. The line above it says the same. */
export function SunChart({ sun: { samples, fine } }: { sun: WallSun }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const first = samples[0]?.time ?? 0;
  const last = samples.at(-1)?.time ?? 0;
  const highest = Math.max(...samples.flatMap(({ sun, skyline }) => [sun, skyline]));

  const xOf = (time: number): number =>
    MARGIN + ((time - first) / (last - first)) * (width - 2 * MARGIN);
  const yOf = (degrees: number): number => FLOOR - (degrees / highest) * (FLOOR - MARGIN);

  const skyline = area<SunSample>(
    ({ time }) => xOf(time),
    FLOOR + 2,
    (sample) => yOf(sample.skyline),
  )(samples);

  function sunPath(where: (sample: SunSample) => boolean): string {
    const path = line<SunSample>(
      ({ time }) => xOf(time),
      ({ sun }) => yOf(sun),
    );

    return path.defined(where)(samples) ?? '';
  }

  const ticks = fine
    ? HOURS.filter((hour) => hour * 60 >= first && hour * 60 <= last).map((hour) => ({
        x: xOf(hour * 60),
        text: String(hour).padStart(2, '0'),
      }))
    : PARTS_OF_DAY.map((part, index) => ({
        x: ((index + 0.5) / PARTS_OF_DAY.length) * width,
        text: t(`guide.sun.part.${part}`),
      }));

  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={skyline ?? ''} fill={palette.contour} fillOpacity={0.45} />
          <Path
            d={sunPath(() => true)}
            fill="none"
            stroke={palette.faint}
            strokeWidth={1.25}
            strokeDasharray={[2, 4]}
          />
          <Path
            d={sunPath(({ lit }) => lit)}
            fill="none"
            stroke={diagramColours.sun}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
          {ticks.map(({ x, text }) => (
            <SvgText
              key={text}
              x={x}
              y={HEIGHT - 3}
              textAnchor="middle"
              fontFamily={fonts.digits}
              fontSize={11}
              fill={palette.faint}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
