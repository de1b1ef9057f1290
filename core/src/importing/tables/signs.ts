// What a row's words say of it, in English, Italian and German. Model-labelled.
import { wordsOf } from '../../search';

/** Tells whether a text holds one of some phrases, whatever its case and accents. */
function anyOf(...lines: string[]): (text: string) => boolean {
  const phrases = lines.flatMap((line) => line.split(',')).map((each) => wordsOf(each).join(' '));
  const pattern = new RegExp(`(?:^| )(?:${phrases.join('|')})(?: |$)`);

  return (text) => text !== '' && pattern.test(wordsOf(text).join(' '));
}

export const saysWish = anyOf(
  'to do, todo, wish, wishlist, bucket list, planned, plans, want to, someday, not yet, next year',
  'ideas, next up, da fare, desideri, progetti, in programma, prossime, sogni, idee, non fatta',
  'wunsch, wunschliste, geplant, noch offen, offen, zu machen, ziele, pläne, vorhaben, merkliste',
  'noch nicht, ideen, projekte, next trip, next season, next summer, goals, prossimo anno',
  'anno prossimo, prossima estate, prossima stagione, obiettivi, nächstes jahr, nächste saison',
  'nächsten sommer, demnächst',
);

export const saysDone = anyOf(
  'done, climbed, completed, fatte, fatto, gemacht, erledigt, begangen',
);

export const saysUndated = anyOf(
  'undated, no date, older, earlier, other, others, unknown, senza data, altre, vecchie, varie',
  'ohne datum, früher, ältere, weitere, sonstige, unbekannt',
);

export const saysAttempt = anyOf(
  'turned back, turned around, bailed, attempt, attempted, aborted, retreated, gave up, dnf',
  'cancelled, tentativo, tentata, rinuncia, rinunciato, ritirata, ritirati, interrotta, annullata',
  'tornati indietro, tornato indietro, non completata, abgebrochen, abbruch, umgekehrt, umgedreht',
  'versuch, abgesagt, ausgefallen, rained off, called off, skipped, saltata',
);

export const saysOtherSport = anyOf(
  'ski tour, alpine ski, backcountry ski, nordic ski, ski alpin, skiing, skitouring',
  'snowshoes, snowshoe, snowshoeing, snowboard, ride, bike, cycling, mtb, gravel, run, running',
  'swim, kayak, kayaking, canyoning, boulder, bouldering, yoga, workout, gym, training, rest day',
  'sport climbing, multipitch, multi pitch, ice climb, scialpinismo, sci alpinismo, scialpinistica',
  'sci alpino, sci di fondo, skialp, ciaspole, ciaspolata, bici, ciclismo, corsa, nuoto, nuotata',
  'falesia, palestra, allenamento, riposo, skitour, skifahren, schneeschuh, schneeschuhtour, rad',
  'langlauf, radfahrt, radtour, lauf, laufen, traillauf, schwimmen, bouldern, rodeln, ruhetag',
  'sportklettern, kletterhalle, mehrseillänge, eisklettern, biking, radfahren, mountainbiken',
);

/** Watches have no sport for ferratas, so in their exports these say nothing against one. */
export const saysWalkOrClimb = anyOf(
  'hike, hiking, walk, trek, trekking, climbing, rock climb, scramble, escursione, escursionismo',
  'camminata, passeggiata, arrampicata, alpinismo, wanderung, wandern, bergwanderung, bergtour',
  'spaziergang, klettern, felsklettern, klettertour, hochtour, bergsteigen, mountaineering',
);

export const saysStroll = anyOf('walk, walking, camminata, passeggiata, spaziergang, gehen');

export const saysCable = anyOf('cable, cables, ladders, cavo, cavi, drahtseil, stahlseil');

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
