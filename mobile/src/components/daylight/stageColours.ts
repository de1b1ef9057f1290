import type { Stage } from '@cengia/core/daylight';

/** Shared by the bar and by the timetable, which is its legend. */
export const stageColours: Record<Stage, string> = {
  approach: 'bg-contour',
  route: 'bg-pine',
  descent: 'bg-contour',
  margin: 'bg-rust',
};
