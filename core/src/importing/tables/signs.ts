// What a row's words say of it, in English, Italian and German. Model-labelled.
import { wordsOf } from '../../search';

/** Any of some phrases, folded. A star stands for the rest of a word. */
function patternOf(...lines: string[]): string {
  const phrases = lines.flatMap((line) => line.split(','));
  const folded = (phrase: string): string =>
    phrase
      .split(' ')
      .flatMap((word) => (word.endsWith('*') ? `${wordsOf(word).join(' ')}[a-z]*` : wordsOf(word)))
      .join(' ');

  return `(?:${phrases.map(folded).join('|')})`;
}

/** Tells whether a text holds any of these patterns, whatever its case and accents. */
function finding(...patterns: string[]): (text: string) => boolean {
  const pattern = new RegExp(`(?:^| )(?:${patterns.join('|')})(?: |$)`);

  return (text) => text !== '' && pattern.test(wordsOf(text).join(' '));
}

function anyOf(...lines: string[]): (text: string) => boolean {
  return finding(patternOf(...lines));
}

export const saysWish = anyOf(
  'to do, todo, wish*, bucket*, planned, planning, plans, want to, someday, not yet',
  'ideas, next up, next year, next trip, next season, next summer, goals, dreams, upcoming, booked',
  'da fare, da provare, desider*, progetti, in programma, programmat*, prossime, sogni, idee',
  'non fatt*, prossimo anno, anno prossimo, prossima estate, prossima stagione, obiettivi',
  'prima o poi, vorrei, wunsch*, geplant*, offen, zu machen, ziele, pläne, planung, vorhaben',
  'merkliste, noch nicht, ideen, projekte, nächstes jahr, nächste saison, nächsten sommer',
  'demnächst, irgendwann mal',
);

const hasWordForDone = anyOf(
  'done, climbed, completed, fatt*, completat*, riuscit*, gemacht, erledigt, begangen, geschafft',
);

const hasNegation = anyOf('not, never, yet, non, mai, nicht, nie');

export function saysDone(text: string): boolean {
  return hasWordForDone(text) && !hasNegation(text);
}

export const saysUndated = anyOf(
  'undated, no date*, older, earlier, other, others, unknown, senza data, altre, vecchie, varie',
  'ohne datum, früher, ältere, weitere, sonstige, unbekannt',
);

const GIVING_UP = patternOf(
  'turn* back, turn* around, turn* round, back* off, back* out, back* down, bail*, attempt*, tried',
  'abort*, abandon*, retreat*, gave up, dnf, fail*, chicken*, bottled, escaped, cancel*, postponed',
  'rained off, called off, skipped, closed, shut, instead, recce, scout*, partial*, unfinished',
  'incomplet*, watched, sat out, sat it out, stayed behind, stayed below, waited below, rescued',
  'tentat*, rinunc*, ritirat*, interrott*, annullat*, rimandat*, abbandon*, saltata, dietrofront',
  'dietro front, torna* indietro, fermat* a, fermat* al*, fermat* prima, ripieg*, desistit*, chiusa',
  'inagibile, sopralluogo, parzial*, fallit*, via di fuga, invece, abgebr*, abbruch, umgekehrt',
  'umkehr*, umgedreht, umdrehen, versuch*, rückzug, aufgegeben, gescheitert, abgesagt, ausgefallen',
  'verschoben, gesperrt, notausstieg, notabstieg, ausgelassen, stattdessen, statt, zugeschaut',
  'unten gewartet, erkund*, teilweise, gekniffen, kehrt*, abgeklettert, ins wasser, mollat*',
  'rimast*, went home, weathered off, next time',
);

/** There are too many ways to tell of failure to list them, but most have a "not", a "too" or an "only". */
const RESERVATION = patternOf(
  'not, never, didn t, couldn t, wasn t, wouldn t, didnt, couldnt, too, only, wanted, meant to',
  'non, troppo, solo, soltanto, volev*, nicht, nur, wollte*, zu nass, zu schwer, zu spät, leider',
);

/** What "non finisce mai" or "not sure of the date" denies is not the climb. */
const HARMLESS = patternOf(
  'finisc*, ending, end*, ricord*, remember*, sure, mehr, con, with, mit, bad, male, schlecht',
);

const WITHOUT = patternOf('no, without, niente, senza, kein*, ohne');
const THE_CLIMB = patternOf('ferrat*, vf, cable*, cavo, cavi, sali*, klettersteig, ks, steig');
const WITHOUT_THE_CLIMB = `${WITHOUT}(?: [a-z]+)? ${THE_CLIMB}`;

/** That it may have been given up, left out or done in part. */
export const saysUnfinished = finding(
  GIVING_UP,
  WITHOUT_THE_CLIMB,
  `${RESERVATION} (?!${HARMLESS}(?: |$))\\w+`,
  '\\w+ (?:only|nicht)',
);

export const deniesTheClimb = finding(WITHOUT_THE_CLIMB);

export const saysUnsure = anyOf('maybe, perhaps, i think, or, forse, credo, vielleicht, oder');

export const saysOtherSport = anyOf(
  'ski tour, alpine ski, backcountry ski, nordic ski, ski alpin, skiing, skitouring',
  'snowshoes, snowshoe, snowshoeing, snowboard, ride, bike, cycling, mtb, gravel, run, running',
  'swim, kayak, kayaking, canyoning, boulder, bouldering, yoga, workout, gym, training, rest day',
  'sport climbing, multipitch, multi pitch, ice climb, scialpinismo, sci alpinismo, scialpinistica',
  'sci alpino, sci di fondo, skialp, ciaspole, ciaspolata, bici, ciclismo, corsa, nuoto, nuotata',
  'falesia, palestra, allenamento, riposo, skitour, skitouren, skifahren, schneeschuh*',
  'rad, langlauf, radfahrt, radtour, lauf, laufen, traillauf, schwimmen, bouldern, rodeln, ruhetag',
  'sportklettern, kletterhalle, mehrseillänge, eisklettern, biking, radfahren, mountainbiken',
);

const WALKING = patternOf(
  'hike*, hiking, walk, walks, trek*, scrambl*, mountaineering, escursion*, camminat*, passeggiat*',
  'alpinismo, wander*, bergwander*, bergtour*, spazierg*, hochtour*, bergsteigen',
);
const CLIMBING = patternOf(
  'climbing, rock climb*, arrampicat*, klettern, felsklettern, klettertour*',
);

/** Watches have no sport for ferratas, so in their exports these say nothing against one. */
export const saysWalkOrClimb = finding(WALKING, CLIMBING);
export const saysClimbing = finding(CLIMBING);

const OTHER_WAY_UP = patternOf(
  'normal*, on foot, path, trail, a piedi, sentiero, zu fuss, ski*, sci, pitch*, tiri, seillänge*',
  'cable car, funivia, seilbahn, gondel',
);

/** "Wanderweg", or a rock climb's name. */
const NAMED_WAY = /[a-z]weg\b|\b[Vv]ia (?!F)[A-Z]/;
const saysDescent = anyOf(
  'down, descen*, out, discesa, sces*, giù, rientro, abstieg, runter, zurück',
);
const saysAnyWayUp = finding(WALKING, CLIMBING, OTHER_WAY_UP);

/** In a note beside a summit's name. The way down says nothing. */
export function saysOtherWayUp(note: string): boolean {
  return note
    .split(/[,;.]/)
    .some(
      (part) =>
        (saysAnyWayUp(part) || saysOtherSport(part) || NAMED_WAY.test(part)) && !saysDescent(part),
    );
}

export const saysStroll = anyOf('walk, walking, camminata, passeggiata, spaziergang, gehen');

export const saysCable = finding(
  'cables?(?! car)',
  patternOf('ladders, cavo, cavi, drahtseil*, stahlseil*'),
);

/** Words of a title or heading, as in "My ferratas, season 2019". */
export const isHeadingWord = anyOf(
  'year, season, anno, stagione, jahr, saison, mie, meine, list, lista, elenco, liste, log',
  'logbook, diario, tourenbuch, touren, uscite, salite, climbs, routes, done, fatte, gemacht',
  'spring, summer, autumn, winter, primavera, estate, autunno, frühling, sommer, herbst, ca',
);

const TOTAL =
  /^(?:(?:sub|zwischen|gesamt|grand )?(?:tot|totals?|total[ei]|sum|summe|somma)|gesamt|insgesamt|anzahl|count|average|media|durchschnitt)(?: |$)|^\d+ (?:so far|in tutto|in totale?|total[ei]?|finora|bisher|gesamt|insgesamt|(?:vi[ae] )?ferrat(?:e|as)|klettersteige|touren|routes|climbs)(?: |$)/;

export function saysTotal(text: string): boolean {
  return TOTAL.test(wordsOf(text).join(' '));
}

/** Of a walk (T3, EE) or a rock climb (IV+, 5c). */
export function isOtherScale(grade: string): boolean {
  return /^(?:T[1-6]?|EE|[IV]{1,4}[+-]?(?:[/-][IV]{1,4}[+-]?)?|[3-8][abc]\+?)$/.test(grade);
}

/** A stage is named for its ends, and a rock climb comes with its French grade. */
export function saysStageOrRockGrade(text: string): boolean {
  return / (?:to|nach|bis|→|-?>) \p{Lu}|\b[4-8][abc]\b/u.test(text);
}

export function isYes(text: string): boolean {
  return /^(?:y|yes|s[iì]|ja|x|ok|1|true|vero|wahr|done|fatt[ao]|gemacht|erledigt|[✓✔✅☑]\ufe0f?)\.?$/i.test(
    text,
  );
}

export function isNo(text: string): boolean {
  return /^(?:n|no|nein|0|false|falso|falsch|[-–☐❌])\.?$/i.test(text);
}
