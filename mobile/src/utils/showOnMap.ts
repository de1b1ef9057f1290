import type { IdeaName } from '@cengia/core/ideas';
import { router } from 'expo-router';

import { type RouteChoice, showIdea, showOnly } from '@/src/store/finder';

function goToMapTab(): void {
  // Navigating from a page above the tabs would stack a second set of tabs on it.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Goes to the Map tab, which shows only these routes until their chip is cleared. */
export function showOnMap(only: RouteChoice): void {
  showOnly(only);
  goToMapTab();
}

/** Goes to the Map tab, which lists the idea's routes, around the chosen place if there is one. */
export function openIdea(name: IdeaName): void {
  showIdea(name);
  goToMapTab();
}
