import type { Feature } from '../feature';

export const rankingsFeature: Feature = {};
