import type { Contribution } from '@cengia/core/scores';
import { router } from 'expo-router';

const TABS = { checkIn: 'guide', photo: 'gallery', review: 'reviews', tip: 'tips' };

/** Opens a route on the tab where that kind of contribution is shown. */
export function openContribution(kind: Contribution, routeId: string): void {
  router.push(`/route/${routeId}?tab=${TABS[kind]}`);
}
