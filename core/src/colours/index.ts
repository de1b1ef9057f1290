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

/** The same mountains in another light, to tell cards in one row apart. */
export const sceneMoods = {
  dusk: {
    light: { sky: ['#E9B98F', '#F3D9B1'], ridges: ['#D79A78', '#A9695C', '#6E4652', '#42314A'] },
    dark: { sky: ['#3A2433', '#8A5340'], ridges: ['#8F5D4A', '#6A4040', '#452D38', '#2A2030'] },
  },
  shade: {
    light: { sky: ['#CFE0E3', '#E6EEEA'], ridges: ['#9DB8BE', '#6F97A1', '#44707A', '#27494F'] },
    dark: { sky: ['#152329', '#33505A'], ridges: ['#4C6C75', '#38565F', '#264048', '#182B30'] },
  },
  winter: {
    light: { sky: ['#A9CBE6', '#F6E7B8'], ridges: ['#FBF7EF', '#D9CDB8', '#C2964F', '#8A6534'] },
    dark: { sky: ['#1B2A40', '#6E5C33'], ridges: ['#A8A69E', '#77705F', '#6B5228', '#41321B'] },
  },
  dawn: {
    light: { sky: ['#8E9CC4', '#F0CDB4'], ridges: ['#B3A3B8', '#827B9E', '#565879', '#343853'] },
    dark: { sky: ['#161A33', '#5C4650'], ridges: ['#5E5670', '#46425E', '#30314A', '#1E2033'] },
  },
} as const;
