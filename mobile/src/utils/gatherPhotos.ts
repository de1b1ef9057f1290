import type { Activity } from '@cengia/core/profiles';

type PhotoActivity = Extract<Activity, { kind: 'photo' }>;

export type Step = Exclude<Activity, PhotoActivity> | (PhotoActivity & { mediaIds: string[] });

/** Makes one step of photos that follow each other, from the same route and day. */
export function gatherPhotos(timeline: readonly Activity[]): Step[] {
  const steps: Step[] = [];

  for (const activity of timeline) {
    const last = steps.at(-1);

    if (activity.kind !== 'photo') {
      steps.push(activity);
    } else if (
      last?.kind === 'photo' &&
      last.routeId === activity.routeId &&
      last.date === activity.date
    ) {
      last.mediaIds.push(activity.mediaId);
    } else {
      steps.push({ ...activity, mediaIds: [activity.mediaId] });
    }
  }

  return steps;
}
