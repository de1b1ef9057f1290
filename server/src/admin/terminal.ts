/** Text from a file or a member, without the line breaks and codes that would steer a terminal. */
export function forTerminal(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ');
}
