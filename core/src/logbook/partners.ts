import { tidyName } from '../fields';

/** Adds typed names, which commas part. A name that is there already, in any case, adds nothing. */
export function withPartners(partners: readonly string[], typed: string): string[] {
  const all = [...partners, ...typed.split(/[,;]/).map(tidyName).filter(Boolean)];
  const keys = all.map((name) => name.toLowerCase());

  return all.filter((name, index) => keys.indexOf(name.toLowerCase()) === index);
}

/** The people of the latest climbs, each once. The climbs are given latest first. */
export function recentPartners(climbs: readonly { partners: string[] }[], most: number): string[] {
  return [...new Set(climbs.flatMap(({ partners }) => partners))].slice(0, most);
}
