/** The kind of route, and the small words that join it to the name. */
const KIND = /^(?:Via ferrata|Ferrata|Sentiero attrezzato|Klettersteig) (?:[a-z]+[ '’])*/;

/** For a tight spot, where "Ferrata delle Boc…" would tell less than "Bocchette Centrali". */
export function shortName(name: string): string {
  return name.replace(KIND, '');
}
