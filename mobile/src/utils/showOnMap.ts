import { router } from 'expo-router';

import { type RouteChoice, showOnly } from '@/src/store/finder';

/** Goes to the Map tab, which shows only these routes until their chip is cleared. */
export function showOnMap(only: RouteChoice): void {
  showOnly(only);

  // Navigating from a page above the tabs would stack a second set of tabs on it.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
