import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

export type Expression = Exclude<CircleLayerStyle['circleRadius'], number | undefined>;

export type Layer = { id: string; filter?: Expression } & (
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

/** A map can write only in the fonts that its library can load. */
export interface MapFonts {
  figures: string[];
  words: string[];
}
