import type { Feature } from '../feature';

export const backupsFeature: Feature = {};
