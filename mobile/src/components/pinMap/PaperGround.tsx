import type { Spot } from '@cengia/core/distance';
import { Fragment, type ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Paper } from '@/src/lib/map/paper';
import { projection, scaleBarOf, type View } from '@/src/lib/map/view';
import { usePalette } from '@/src/theme/usePalette';

import { Lettering } from './Lettering';

type Mark = Paper['landmarks'][number];

/** A survey map's signs, each drawn from its middle. A settlement is a dot. */
const SIGNS: Partial<Record<Mark['kind'], string>> = {
  summit: 'm0 -4.5l5 8.5h-10z',
  hut: 'm0 -4.5l4.5 4v4.5h-9v-4.5z',
  saddle: 'm-5 -5q5 5 10 0v2q-5 4 -10 0zm0 10q5 -5 10 0v-2q-5 -4 -10 0z',
  lake: 'm-5 0a5 3 0 0 0 10 0a5 3 0 0 0 -10 0z',
};

/** Squares as wide as the scale bar. They hang on a spot, so that they move with the ground. */
function gridOf(view: View, anchor: Spot): string {
  const { length: step } = scaleBarOf(view);
  const { x, y } = projection(view)(anchor);

  const ruled = (through: number, extent: number): number[] =>
    Array.from(
      { length: Math.ceil(extent / step) + 1 },
      (_, index) => (through % step) + index * step,
    );

  return [
    ...ruled(x, view.width).map((at) => `M${at} 0V${view.height}`),
    ...ruled(y, view.height).map((at) => `M0 ${at}H${view.width}`),
  ].join('');
}

function Sign({ kind, x, y }: Mark): ReactNode {
  const { faint, sky, paper } = usePalette();
  const sign = SIGNS[kind];

  if (!sign) return <Circle cx={x} cy={y} r={3} fill={paper} stroke={faint} strokeWidth={1.5} />;

  return <Path d={`M${x} ${y}${sign}`} fill={kind === 'lake' ? sky : faint} fillOpacity={0.75} />;
}

interface Props {
  view: View;
  anchor: Spot;
  landmarks: Mark[];
}

/** What stands in for tiles. It has no contours, since nothing here may be taken for terrain. */
export function PaperGround({ view, anchor, landmarks }: Props): ReactNode {
  const palette = usePalette();

  return (
    <>
      <Rect width={view.width} height={view.height} fill={palette.paper} />
      <Path d={gridOf(view, anchor)} stroke={palette.contour} strokeOpacity={0.25} />
      {landmarks.map((mark, index) => (
        <Fragment key={index}>
          <Sign {...mark} />
          <Lettering quiet label={mark.label} />
        </Fragment>
      ))}
    </>
  );
}
