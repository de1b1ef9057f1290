import type { Feature } from '../feature';

export const linksFeature: Feature = {};
