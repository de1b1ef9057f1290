import type { Feature } from '../feature';

export const pagesFeature: Feature = {};
