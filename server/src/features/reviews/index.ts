import type { Feature } from '../feature';

export const reviewsFeature: Feature = {};
