export {
  diagramColours,
  gradeColours,
  type Palette,
  palettes,
  sceneColours,
  sceneMoods,
} from '@cengia/core/colours';

/** The colours that text and icons may have. */
export type Tone = 'ink' | 'faint' | 'pine' | 'rust' | 'sky' | 'alarm' | 'inverse';

/** A family for each weight: Android does not pick the weights of a bundled font by number. */
export const fonts = {
  words: 'Fraunces_400Regular',
  strong: 'Fraunces_600SemiBold',
  digits: 'IBMPlexMono_400Regular',
  figure: 'IBMPlexMono_600SemiBold',
};

export const RADIUS = 12;

/** How far down a card may float, and leave a screen's title and its way back free. */
export const BELOW_HEADER = 68;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(26, 24, 22, 0.1)' },
  floating: { boxShadow: '0 2px 8px rgba(26, 24, 22, 0.2)' },
  action: {
    boxShadow: '0 4px 10px rgba(26, 24, 22, 0.28), inset 0 1px 0 rgba(255, 255, 255, 0.25)',
  },
};
