export function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(/[’′]/g, "'")
    .replace(/[”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function decimal(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}
