import type { Feature } from '../feature';

export const favouritesFeature: Feature = {};
