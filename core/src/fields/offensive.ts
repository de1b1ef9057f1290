// The List of Dirty, Naughty, Obscene and Otherwise Bad Words, by Shutterstock and others (CC BY 4.0).
import german from 'naughty-words/de.json';
import english from 'naughty-words/en.json';
import italian from 'naughty-words/it.json';
import type { z } from 'zod';

/** Listed, but also a place, a name, an everyday word in one of our languages, or a mild oath. */
const HARMLESS = `
  ammucchiata anal apeshit arsch ass assatanato bagnarsi balle bareback bastard bastardo battere
  belino biga bimbo bimbos bocchino boiata bollocks bonze boob boobs bordello brinca bullshit
  busone butt cacca cadavere cagata cagna casci cazzata cazzimma cazzo cesso chiappa clusterfuck
  cock cornhole cornuto cozza culo cum dick domination dommes escort fava fecal femminuccia fica
  figa figone fingering finocchio fratze goldone grope guro hardcore hooker horny humping
  incazzarsi ingoio intercourse kacke kimme kinky loffa lolita lümmel mannaggia merda minchia mona
  monta montare möpse mufti muschi mussa nackt negro nippel nipple nipples nude nudity padulo
  palle palloso patacca pecorina pegging pesce picio pinkeln pipì pippa pisello pissing pistolotto
  playboy pompa poof poon popel porca porco potta quaglia quim regina rizzarsi rompiballe
  rompipalle rosette ruffiano sadism santorum sbattere sbattersi sbrodolata scat scheiße schiesser
  scissoring scopare sega semen sex sexual sexuality sexually sexy shit shitty shota skeet snatch
  snowballing soccia spagnola spunk suck sucks swinger threesome tirare tit tits topa topless
  twinkie undressing vacca vangare vögeln xx xxx zinne`;

/** Slurs, and forms of them, that the lists lack. */
const UNLISTED = `
  crucchi culattoni dago fotzen froci gook gooks gyppo huren itaker judensau kameltreiber kanacke
  kanaken mongoloide negerin negracci negraccio polacke puttane retarded ricchione ricchioni
  schlampen schwuchteln spasti terrona terroni trannies troie wogs wop zingaracci zingaraccio`;

function wordsOf(text: string): string[] {
  return text.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

const harmless = new Set(wordsOf(HARMLESS));

function offensiveIn(list: string[]): string[] {
  return list.map((word) => word.toLowerCase()).filter((word) => !harmless.has(word));
}

const offensive = new Set([
  ...offensiveIn(english).flatMap((word) => [word, `${word}s`]),
  ...offensiveIn([...italian, ...german]),
  ...wordsOf(UNLISTED),
]);

/** Only whole single words count: the lists' phrases, such as "strap on", are climbers' talk too. */
export function offensiveWordIn(text: string): string | undefined {
  return wordsOf(text).find((word) => offensive.has(word.toLowerCase()));
}

/** For text that other people will read. Its issue names the word, as `offensiveWord`. */
export function civil(text: z.ZodString): z.ZodString {
  return text.check(({ value: input, issues }) => {
    const offensiveWord = offensiveWordIn(input);

    if (offensiveWord) issues.push({ code: 'custom', input, offensiveWord });
  });
}
