import type { HeightProfile, HeightSample } from '@cengia/core/tracks';
import { area } from 'd3-shape';
import { type ReactNode, useId, useMemo } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/src/theme/usePalette';

export const PLOT_HEIGHT = 112;

const TOP = 8;
const BOTTOM = PLOT_HEIGHT - 12;

/** A level traverse must not be stretched into a wall. */
const LEAST_SPAN_M = 50;

interface Props {
  profile: HeightProfile;
  lengthM: number;
  width: number;
  marked: HeightSample | null;
}

interface Plot {
  x: (sample: HeightSample) => number;
  y: (sample: HeightSample) => number;
  ground: string;
  skyline: string;
}

function plot({ runs, lowestM, highestM }: HeightProfile, lengthM: number, width: number): Plot {
  const spanM = Math.max(highestM - lowestM, LEAST_SPAN_M);
  const x: Plot['x'] = ({ alongM }) => (alongM / lengthM) * width;
  const y: Plot['y'] = ({ heightM }) => BOTTOM - ((heightM - lowestM) / spanM) * (BOTTOM - TOP);

  const ground = area(x, PLOT_HEIGHT, y);
  const skyline = ground.lineY1();

  return {
    x,
    y,
    ground: runs.map((run) => ground(run)).join(''),
    skyline: runs.map((run) => skyline(run)).join(''),
  };
}

export function HeightPlot({ profile, lengthM, width, marked }: Props): ReactNode {
  const palette = usePalette();
  const fillId = useId();

  const { x, y, ground, skyline } = useMemo(
    () => plot(profile, lengthM, width),
    [profile, lengthM, width],
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.pine} stopOpacity={0.35} />
          <Stop offset="1" stopColor={palette.pine} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>

      {[TOP, (TOP + BOTTOM) / 2, BOTTOM].map((level) => (
        <Line
          key={level}
          x2={width}
          y1={level}
          y2={level}
          stroke={palette.line}
          strokeDasharray="2 4"
        />
      ))}

      <Path d={ground} fill={`url(#${fillId})`} />
      <Path d={skyline} fill="none" stroke={palette.pine} strokeWidth={2} strokeLinejoin="round" />

      {marked && (
        <>
          <Line x1={x(marked)} x2={x(marked)} y2={PLOT_HEIGHT} stroke={palette.faint} />
          <Circle
            cx={x(marked)}
            cy={y(marked)}
            r={5}
            fill={palette.pine}
            stroke={palette.card}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
