import type { RouteFacts } from '../routes';

export type Place = Pick<RouteFacts, 'country' | 'lat' | 'lng'>;

/** Europe's countries, under a zone whose clocks they share. */
const COUNTRIES_BY_ZONE = {
  'Europe/London': 'GB IE PT',
  'Europe/Rome': 'AD AL AT BA BE CH CZ DE DK ES FR HR HU IT LI LU ME MK NL NO PL RS SE SI SK SM XK',
  'Europe/Athens': 'BG CY EE FI GR LT LV RO',
};

/** The Canaries, the Azores and France overseas keep other clocks than their mainlands. */
function isInEurope({ lat, lng }: Place): boolean {
  return lat > 34 && lng > -11 && lng < 35;
}

export function timeZoneOf(place: Place): string | null {
  const [zone] =
    Object.entries(COUNTRIES_BY_ZONE).find(([, countries]) =>
      countries.split(' ').includes(place.country),
    ) ?? [];

  return zone && isInEurope(place) ? zone : null;
}
