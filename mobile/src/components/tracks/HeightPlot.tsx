import type { HeightProfile, HeightSample } from '@cengia/core/tracks';
import { area } from 'd3-shape';
import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/src/theme/usePalette';

export const PLOT_HEIGHT = 112;

const TOP = 8;
const BOTTOM = PLOT_HEIGHT - 12;

/** A level traverse must not be stretched into a wall. */
const LEAST_SPAN_M = 50;

interface Plotted {
  profile: HeightProfile;
  lengthM: number;
  width: number;
}

interface Props extends Plotted {
  marked: HeightSample | null;
}

type Scale = (sample: HeightSample) => number;

function scalesOf({ profile, lengthM, width }: Plotted): { x: Scale; y: Scale } {
  const spanM = Math.max(profile.highestM - profile.lowestM, LEAST_SPAN_M);

  return {
    x: ({ alongM }) => (alongM / lengthM) * width,
    y: ({ heightM }) => BOTTOM - ((heightM - profile.lowestM) / spanM) * (BOTTOM - TOP),
  };
}

/** Apart from the mark, so that a moving finger does not trace it again. */
function Ground(plotted: Plotted): ReactNode {
  const { pine } = usePalette();
  const fillId = useId();

  const { x, y } = scalesOf(plotted);
  const shape = area(x, PLOT_HEIGHT, y);
  const ground = plotted.profile.runs.map((run) => shape(run)).join('');
  const skyline = plotted.profile.runs.map((run) => shape.lineY1()(run)).join('');

  return (
    <>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={pine} stopOpacity={0.35} />
          <Stop offset="1" stopColor={pine} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={ground} fill={`url(#${fillId})`} />
      <Path d={skyline} fill="none" stroke={pine} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}

export function HeightPlot({ profile, lengthM, width, marked }: Props): ReactNode {
  const palette = usePalette();
  const { x, y } = scalesOf({ profile, lengthM, width });

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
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

      <Ground profile={profile} lengthM={lengthM} width={width} />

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
