import { wordsOf } from '@cengia/core/search';

import type { Tags } from './elements';

/** What a walker meets on a way. `alpine` is T4 on the SAC's scale, and `climb` is harder. */
export type Going = 'road' | 'path' | 'alpine' | 'private' | 'climb' | 'ferrata';

const SETTLEMENTS = ['city', 'town', 'village', 'hamlet', 'locality'] as const;

export const NAMED_KINDS = [...SETTLEMENTS, 'lake', 'hut', 'summit', 'saddle'] as const;

export type PlaceKind = (typeof NAMED_KINDS)[number] | 'parking' | 'bivouac';

const PATHS = /^(path|footway|track|steps|bridleway|cycleway|pedestrian|ladder)$/;
const ROADS = /^(service|residential|unclassified|living_street|road|primary|secondary|tertiary)/;
const SHUT = /^(no|private)$/;
const RIDES = /^(cable_car|gondola|chair_lift|mixed_lift)$/;

/** The app's languages, and those of the routes' countries. */
const NAME_KEYS =
  /^(name|name:(it|de|en|fr|sl|lld)|alt_name|official_name|short_name|loc_name|old_name)$/;

const FERRATA_NAME = /\bferr?at[ao]\b|klettersteig|\battrezzat[ao]\b/;

/** A path that is named for a ferrata, but only leads to it or away. */
const SIDE_PATH_NAME =
  /(zu|ein|aus|ab)stieg|zugang|ruckweg|\b(zu[mr]|acces+o?|appro\w+|avvicinamento|partenza|attacco|raccordo|rientro|ritorno|discesa|uscita|fuga|retour|sortie|descente|echappatoire|vers|exit|dostop|sestop|izstop)\b/;

function plainName({ name = '' }: Tags): string {
  return wordsOf(name).join(' ');
}

export function isSidePath(name: string): boolean {
  return SIDE_PATH_NAME.test(plainName({ name }));
}

function isFerrata(tags: Tags): boolean {
  const { highway = '', via_ferrata: cable = 'no' } = tags;
  if (highway === 'via_ferrata') return true;
  if (!PATHS.test(highway)) return false;
  if (tags.via_ferrata_scale !== undefined || cable !== 'no') return true;

  const name = plainName(tags);

  return FERRATA_NAME.test(name) && !SIDE_PATH_NAME.test(name);
}

/** Null for a way that nobody walks. */
export function goingOf(tags: Tags): Going | null {
  const { highway = '', sac_scale: scale = '' } = tags;

  if (isFerrata(tags)) return 'ferrata';
  if (!PATHS.test(highway) && !ROADS.test(highway)) return null;
  if (/^(demanding|difficult)_alpine/.test(scale)) return 'climb';
  if (SHUT.test(tags.foot ?? tags.access ?? '')) return 'private';
  if (scale === 'alpine_hiking') return 'alpine';

  return PATHS.test(highway) ? 'path' : 'road';
}

/** A lift that carries walkers, as a drag lift or a hut's goods cable does not. */
export function isLift(tags: Tags): boolean {
  const isRide = RIDES.test(tags.aerialway ?? '') || tags.railway === 'funicular';

  return isRide && !SHUT.test(tags.access ?? '');
}

export function placeKindOf(tags: Tags): PlaceKind | null {
  if (tags.amenity === 'parking') {
    return /^(no|private|customers|permit|residents)$/.test(tags.access ?? '') ? null : 'parking';
  }

  if (tags.name === undefined) return null;
  if (tags.tourism === 'alpine_hut') return 'hut';
  if (tags.tourism === 'wilderness_hut' || tags.amenity === 'shelter') return 'bivouac';
  if (tags.natural === 'peak') return 'summit';
  if (tags.natural === 'saddle' || tags.mountain_pass === 'yes') return 'saddle';
  if (tags.natural === 'water' && /^(lake|reservoir)?$/.test(tags.water ?? '')) return 'lake';

  return SETTLEMENTS.find((kind) => kind === tags.place) ?? null;
}

/** The local name comes first. */
export function namesOf(tags: Tags): string[] {
  const others = Object.keys(tags).flatMap((key) => (NAME_KEYS.test(key) && tags[key]) || []);

  return [...new Set(tags.name === undefined ? others : [tags.name, ...others])];
}

export function trailNumbersOf({ ref }: Tags): string[] {
  return ref?.split(/\s*[;,/]\s*/) ?? [];
}

/** A height that a mapper wrote down, such as "2585", "2585.4" or "2585 m". */
export function heightOf({ ele = '' }: Tags): number | null {
  const [, metres] = /^(\d{2,4})([.,]\d+)? ?m?$/.exec(ele) ?? [];

  return metres ? Number(metres) : null;
}
