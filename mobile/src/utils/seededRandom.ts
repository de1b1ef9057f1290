/** Numbers from 0 to 1 that are the same for the same seed, so a drawing never changes. */
export function seededRandom(seed: string): () => number {
  let state = 7;

  function step(input = 0): number {
    state = (Math.imul(state + input, 1_664_525) + 1_013_904_223) >>> 0;

    return state / 2 ** 32;
  }

  for (const letter of seed) step(letter.codePointAt(0));

  return () => step();
}
