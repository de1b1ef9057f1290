const plainLetters = new Map(Object.entries({ ß: 'ss', ł: 'l', ø: 'o', đ: 'd' }));

/** `normalize` is slow on Android, so it sees each letter once. */
function plainLetter(letter: string): string {
  const plain = plainLetters.get(letter) ?? letter.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  plainLetters.set(letter, plain);

  return plain;
}

/** In lower case and without accents. */
export function plainText(text: string): string {
  return text.toLowerCase().replace(/[^ -~]/g, plainLetter);
}

/** Text as search compares it: Pößnecker, Poessnecker and possnecker all come out alike. */
export function foldedText(text: string): string {
  return plainText(text).replace(/([aou])e+/g, '$1');
}

export function wordsOf(text: string): string[] {
  return foldedText(text).match(/[a-z0-9]+/g) ?? [];
}
