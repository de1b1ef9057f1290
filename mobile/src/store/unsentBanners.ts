import { personalStore } from './personal';

/** How many screens in sight tell of the queue themselves, so that no alert need repeat it. */
export const useBannersInSight = personalStore(0);

/** Counts one until the returned function is called. */
export function countBannerInSight(): () => void {
  useBannersInSight.setState((count) => count + 1);

  return () => useBannersInSight.setState((count) => Math.max(0, count - 1));
}
