import type { Feature } from '../feature';

export const tracksFeature: Feature = {};
