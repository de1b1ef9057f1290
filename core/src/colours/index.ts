// The one source of colours: for NativeWind, gluestack, the map and the server's pages.

const light = {
  paper: '#EDE5D8',
  card: '#F6F0E5',
  well: '#E0D9CE',
  /** The chosen segment, which must stand out from its well in both themes. */
  raised: '#F6F0E5',
  line: '#D3CABA',
  contour: '#A9A196',
  ink: '#3D3428',
  faint: '#625A4D',
  pine: '#046A4D',
  rust: '#8A4B14',
  sky: '#1F5F99',
  alarm: '#A8321F',
  /** Text on a ground of ink, pine, rust, sky or alarm. */
  inverse: '#FBF7EF',
};

export type Palette = typeof light;

const dark: Palette = {
  paper: '#1A1816',
  card: '#25221E',
  well: '#2D2A26',
  raised: '#45413C',
  line: '#45413C',
  contour: '#A9A196',
  ink: '#F5F0E6',
  faint: '#B8AFA3',
  pine: '#34D399',
  rust: '#F59E0B',
  sky: '#38BDF8',
  alarm: '#F87171',
  inverse: '#1A1816',
};

export const palettes = { light, dark };

/** The same by day and by night, and never shown without the grade written on them. */
export const gradeColours = {
  1: { fill: '#8CC78A', text: '#1A1816' },
  2: { fill: '#2A7F7A', text: '#FFFFFF' },
  3: { fill: '#E9B949', text: '#1A1816' },
  4: { fill: '#E07B2E', text: '#1A1816' },
  5: { fill: '#B92D2B', text: '#FFFFFF' },
  6: { fill: '#4A2450', text: '#FFFFFF' },
};

/** Lines in a route's diagrams, the same in both themes. They are never used for text. */
export const diagramColours = { cable: '#D26B1E', sun: '#DB9A12' };

/** The drawn mountains that stand in for a photo: the sky, then ridges from far to near. */
export const sceneColours = {
  light: { sky: ['#BFD3D2', '#EBDDC2'], ridges: ['#C9AE8B', '#9C8468', '#5E6B52', '#3A4D3D'] },
  dark: { sky: ['#18222E', '#5A4636'], ridges: ['#6B5846', '#4A4037', '#2F3A30', '#1F2922'] },
} as const;
