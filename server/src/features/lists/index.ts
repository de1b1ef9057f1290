import type { Feature } from '../feature';

export const listsFeature: Feature = {};
