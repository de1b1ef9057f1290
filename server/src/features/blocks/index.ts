import type { Feature } from '../feature';

export const blocksFeature: Feature = {};
