import { wordsOf } from '../../search';
import { FERRATA_WORDS } from '../matching/lexicon';
import { wordSet } from '../wordSet';

/** What a column can hold, the most usual first. */
export const COLUMN_ROLES = [
  'route',
  'date',
  'place',
  'grade',
  'partners',
  'note',
  'year',
  'month',
  'duration',
  'rating',
  'gain',
  'highest',
  'conditions',
  'activity',
  'done',
  'recording',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The words that head each. "Activity date" is the first that fits. */
const HEADINGS: Record<ColumnRole, string> = {
  recording: 'filename file dateiname',
  year: 'year anno jahr season stagione saison',
  month: 'month mese monat',
  date: 'date dates data datum aktivitätsdatum when quando wann day giorno tag periodo termin',
  done:
    'done fatta fatto fatte gemacht erledigt completed completata status stato climbed ' +
    'begangen esito outcome result ergebnis',
  grade: 'grade difficulty grado difficoltà diff schwierigkeit schwierigkeitsgrad grad schw',
  duration: 'duration time hours hrs durata tempo ore dauer zeit gehzeit stunden std',
  gain: 'gain ascent dislivello disl höhenmeter hm aufstieg höhenzunahme',
  highest: 'highest altitude height quota altitudine höchster höhe gipfelhöhe',
  rating: 'rating stars voto stelle valutazione bewertung sterne',
  conditions: 'conditions condizioni verhältnisse bedingungen',
  partners:
    'with who partner partners companions people con chi compagni compagnia partecipanti soci ' +
    'mit wem wer dabei begleitung begleiter teilnehmer',
  note:
    'note notes nota comment comments remarks description commento commenti descrizione ' +
    'osservazioni notiz notizen bemerkung bemerkungen anmerkung anmerkungen kommentar ' +
    'beschreibung aktivitätsbeschreibung',
  activity: 'type kind sport tipo tipologia art typ sportart aktivitätsart tourenart kategorie',
  route:
    'ferrata ferrate ferratas vf klettersteig klettersteige ks steig route via itinerario ' +
    'percorso name nome aktivitätsname tour title titolo titel gita salita escursione uscita ' +
    'meta ziel tourenziel climb what cosa was',
  place:
    'place area region location where range massif group valley country town mountain summit ' +
    'peak luogo zona località regione provincia comune gruppo massiccio valle dove paese ' +
    'nazione montagna monte cima vetta ort gebiet gebirge gebirgsgruppe gruppe talort land ' +
    'bundesland wo berg gipfel ausgangspunkt',
};

const ROLE_WORDS = Object.entries(HEADINGS).map(([role, words]) => ({
  role: role as ColumnRole,
  words: wordSet(words),
}));

/** These stand in headings too, and say nothing of the column. */
const FILLERS = wordSet(
  'of the di del dell della il la der des am on m h max massima massimo total totale point punkt',
  'activity attività aktivität elapsed elevation montuoso',
);

/** A column with one of these is none of ours, whatever else its heading says. */
const OTHER_COLUMNS = wordSet('id gear ausrüstung attrezzatura start partenza moving average max');

const ACTIVITY = wordSet('activity attività aktivität');

const LONGEST_HEADING = 40;

function wordsOfHeading(cell: string): string[] {
  return cell.length > LONGEST_HEADING ? [] : wordsOf(cell);
}

export function roleOfHeading(cell: string): ColumnRole | null {
  const words = wordsOfHeading(cell);
  const role = ROLE_WORDS.find((known) => words.some((word) => known.words.has(word)))?.role;

  if (words.length === 1 && ACTIVITY.has(words.join())) return 'activity';
  if (role !== 'highest' && role !== 'date' && words.some((word) => OTHER_COLUMNS.has(word))) {
    return null;
  }

  return role ?? null;
}

export function namesFerratas(text: string): boolean {
  return wordsOf(text).some((word) => FERRATA_WORDS.has(word) || /^steig$|klettersteig/.test(word));
}

function isOnlyHeading(cell: string): boolean {
  return wordsOfHeading(cell).every(
    (word) => FILLERS.has(word) || ROLE_WORDS.some(({ words }) => words.has(word)),
  );
}

/** A climb's row can say "ferrata" and "con", so two cells must say nothing else. */
export function isHeader(cells: string[]): boolean {
  const roles = new Set(cells.filter(isOnlyHeading).map(roleOfHeading));
  roles.delete(null);

  return roles.size >= 2 && !cells.some((cell) => /^\d{1,4}[-./]\d\d?[-./]/.test(cell));
}
