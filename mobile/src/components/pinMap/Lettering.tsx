import { Fragment, type ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { type Label, LETTERS } from '@/src/lib/map/lettering';
import { fonts } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const ANCHORS = { start: 0, middle: 0.5, end: 1 };
const BASELINE = 10;

/** A name on a map, with a halo that keeps it legible over lines and tiles. */
export function Lettering({ label, quiet }: { label: Label; quiet?: boolean }): ReactNode {
  const palette = usePalette();

  return label.lines.map((words, index) => {
    const type = {
      x: label.x + label.width * ANCHORS[label.align],
      y: label.y + BASELINE + index * LETTERS.lineHeight,
      textAnchor: label.align,
      fontFamily: quiet ? fonts.words : fonts.strong,
      fontSize: LETTERS.size,
    };

    return (
      <Fragment key={index}>
        <SvgText {...type} stroke={palette.paper} strokeWidth={3} strokeLinejoin="round">
          {words}
        </SvgText>
        <SvgText {...type} fill={quiet ? palette.faint : palette.ink}>
          {words}
        </SvgText>
      </Fragment>
    );
  });
}
