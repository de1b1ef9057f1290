import { topOf } from '../guide';
import { isInSeason, type Route } from '../routes';

const SNOW_MONTHS = { from: 11, until: 5 };
const SNOW_FROM_M = 2000;

/** Where no source gives a season, a high route in the cold months must not pass without a word. */
export function mayLieUnderSnow(route: Route, day: string): boolean {
  const isHigh = (topOf(route)?.altM ?? route.startAltM ?? 0) >= SNOW_FROM_M;

  return !route.season && isHigh && isInSeason(SNOW_MONTHS, day);
}
