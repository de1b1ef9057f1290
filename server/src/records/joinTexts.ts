/** Where a merge of routes makes one record of two, it keeps the words of both. */
export function joinTexts(...texts: (string | null)[]): string {
  return [...new Set(texts)].filter(Boolean).join('\n\n');
}
