import type { MapLine } from '@/src/lib/services/map';
import { diagramColours, type Palette } from '@/src/theme/tokens';

interface LineLook {
  colour: string;
  width: number;
  /** The width of the pale line under it. */
  casing: number;
  /** In widths of the line. */
  dashes?: number[];
}

/** How each kind of line is drawn, on paper and on tiles. The lowest comes first. */
export function lineLooks(palette: Palette): Record<MapLine['kind'], LineLook> {
  return {
    unused: { colour: palette.contour, width: 2.5, casing: 4 },
    walk: { colour: palette.ink, width: 2, casing: 4, dashes: [1, 2.5] },
    cable: { colour: diagramColours.cable, width: 3.5, casing: 7 },
  };
}
