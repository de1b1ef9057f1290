import type { Biometrics, PromptOutcome } from '../../../mobile/src/lib/services/biometrics';

/** Its prompts end as given, in turn, and pass from then on. */
export function fakeBiometrics(...outcomes: PromptOutcome[]): Biometrics {
  return { availability: async () => 'ready', prompt: async () => outcomes.shift() ?? 'passed' };
}
