// The words of a text that are in no route's name. Each must be harmless, or the row is asked about.
import { isWithin } from '../../distance';
import type { CatalogueIndex } from './catalogueIndex';
import { type Fit, isTitled, isWhole } from './fit';
import { MARKS_A_SISTER, OTHER_WAYS } from './lexicon';
import { isTelling, qualifies, type Term, type Wording } from './terms';

/** A place that is written into a name lies this close to the route. */
const BESIDE_M = 15_000;

export interface Text {
  index: CatalogueIndex;
  wording: Wording;
  /** The words that are in the name of no route of this text. */
  unnamed: Term[];
}

/** The catalogue adds one where the rest is not unique: "(Eselstein)", "al Col Ombert". */
export function isAddedPlace({ clause, after = '' }: Term): boolean {
  return clause > 0 || after.startsWith('al') || after === 'na';
}

/** Whether a word stands where the route's name has another: "Orrido di Chianocco" for "di Foresto". */
function replacesAWord(stray: Term, { name, naming, unwritten }: Fit, { terms }: Wording): boolean {
  const comesFirst = terms.indexOf(stray) < terms.findIndex((term) => term === naming[0]);
  const anchor = name.terms.findIndex((term) => term.weight > 0 && !unwritten.includes(term));
  const isAside = naming.every(({ clause }) => clause !== stray.clause);

  return unwritten.some(
    (term) =>
      term.weight > 0 &&
      name.terms.indexOf(term) < anchor === comesFirst &&
      (!isAside || isAddedPlace(term)),
  );
}

/** Whether a capitalised word in the name's own clause could make it another route's. */
function mayRename(stray: Term, fit: Fit, { index, wording }: Text): boolean {
  const next = wording.terms[wording.terms.indexOf(stray) + 1];

  // The "Val" of "Val d'Isère" is as good as the word after it.
  if (!isTelling(stray))
    return !(fit.name.isTitle && isWhole(fit)) && !(next && fit.links.get(next) === 'place');

  // "Höllental-Klettersteig (Zugspitze)" is not whichever ferrata we know on the Zugspitze.
  if (!fit.name.isTitle && wording.ferrataClauses.includes(stray.clause)) return true;

  const spots = index.places.find([stray.key]);
  if (spots.length > 0) return !spots.some((spot) => isWithin(BESIDE_M, spot, fit.route));

  // After a whole title it is a place that the map lacks, unless it names a way: "Hirschsteig".
  return !isTitled(fit) || next?.word === 'steig' || next?.word === 'weg';
}

/** Whether every word beside the name is the route's own, a place near it, or a plain remark. */
export function accountsForText(fit: Fit, text: Text): boolean {
  const { wording, unnamed } = text;
  const { name, naming, links } = fit;
  const clauses = [...naming.map(({ clause }) => clause), ...wording.ferrataClauses];
  // "Via Dimai, Tofana di Rozes" is not the ferrata of that summit.
  if (!name.isTitle) clauses.push(wording.terms[0]?.clause ?? 0);

  const isNamedFerrata = naming.some(({ clause }) => wording.ferrataClauses.includes(clause));
  const isOtherWay = ({ word, clause }: Term): boolean =>
    OTHER_WAYS.has(word) &&
    clauses.includes(clause) &&
    !name.terms.some((own) => own.word === word);
  if (!isNamedFerrata && wording.terms.some(isOtherWay)) return false;

  const strays = unnamed.filter((term) => !isTelling(term) || !fit.areaKeys.has(term.key));
  const beside = strays.filter(({ clause }) => clauses.includes(clause));
  const hasSister = fit.names.some(({ terms }) => terms.some(qualifies));
  if (beside.some((term) => (hasSister ? qualifies(term) : MARKS_A_SISTER.has(term.word))))
    return false;

  // What leads up to a name says what was done: "Picnic below the", "Ferrata Pertini (near".
  const start = wording.terms.findIndex((term) => naming.includes(term));
  const leadsUp = (term: Term): boolean =>
    wording.terms.indexOf(term) < start &&
    (term.phrase === wording.terms[start]?.phrase || wording.ferrataClauses.includes(term.clause));
  if (strays.some((term) => isTelling(term) && !links.has(term) && leadsUp(term))) return false;

  if (!naming.some(isTelling) && beside.some(isTelling)) return false;

  return !strays
    .filter((term) => term.isProper && term.weight > 0)
    .some(
      (term) =>
        replacesAWord(term, fit, wording) || (beside.includes(term) && mayRename(term, fit, text)),
    );
}
