import type { Feature } from '../feature';

export const inboxFeature: Feature = {};
