import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { lineLooks } from '@/src/lib/map/lineLooks';
import type { Paper } from '@/src/lib/map/paper';
import type { Point } from '@/src/lib/map/view';
import { usePalette } from '@/src/theme/usePalette';

const pathThrough = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

export function InkLine({ kind, points }: Paper['lines'][number]): ReactNode {
  const palette = usePalette();
  const { colour, width, casing, dashes } = lineLooks(palette)[kind];

  const pen = {
    d: pathThrough(points) ?? '',
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Path {...pen} stroke={palette.card} strokeWidth={casing} />
      <Path
        {...pen}
        stroke={colour}
        strokeWidth={width}
        strokeDasharray={dashes?.map((share) => share * width)}
      />
    </>
  );
}
