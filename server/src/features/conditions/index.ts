import type { Feature } from '../feature';

export const conditionsFeature: Feature = {};
