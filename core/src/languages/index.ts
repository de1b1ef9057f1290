export const LANGUAGES = ['en', 'it', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const USUAL_LOCALES: Record<Language, string> = { en: 'en-GB', it: 'it-IT', de: 'de-DE' };

/** One area's words. A translation that lacks a key, or has one too many, does not compile. */
export function defineText<Text>(text: {
  en: Text;
  it: NoInfer<Text>;
  de: NoInfer<Text>;
}): Record<Language, Text> {
  return text;
}
