import type { Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';

import type { MapPin } from '@/src/lib/services/map';

import { personalStore } from './personal';

export interface SpotRequest {
  title: string;
  /** The pin to be placed, and where it is so far. */
  pin: Pick<MapPin, 'kind' | 'label'>;
  spot: Spot | null;
  /** These, and the route's line, help to find the place. */
  others: MapPin[];
  route?: Route;
  onPick: (spot: Spot) => void;
}

/** What a form asks of the screen on which a position is set on the map. */
export const useSpotRequest = personalStore<SpotRequest | null>(null);
