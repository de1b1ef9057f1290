import type { Feature } from '../feature';

export const groupsFeature: Feature = {};
