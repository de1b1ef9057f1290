import type { Feature } from '../feature';

export const photosFeature: Feature = {};
