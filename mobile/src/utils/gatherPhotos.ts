import type { Activity } from '@cengia/core/profiles';

type SharedPhoto = Extract<Activity, { kind: 'photo' }>;

export type Step = Exclude<Activity, SharedPhoto> | (SharedPhoto & { photos: SharedPhoto[] });

function belongTogether(one: SharedPhoto, other: SharedPhoto): boolean {
  return one.routeId === other.routeId && one.date === other.date;
}

/** Makes one step of photos that follow each other, from the same route and day. */
export function gatherPhotos(timeline: readonly Activity[]): Step[] {
  const steps: Step[] = [];

  for (const activity of timeline) {
    const last = steps.at(-1);

    if (activity.kind !== 'photo') steps.push(activity);
    else if (last?.kind === 'photo' && belongTogether(last, activity)) last.photos.push(activity);
    else steps.push({ ...activity, photos: [activity] });
  }

  return steps;
}
