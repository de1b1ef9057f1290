import type { Feature } from '../feature';

export const tipsFeature: Feature = {};
