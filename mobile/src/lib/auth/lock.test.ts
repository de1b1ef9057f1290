import { fakeBiometrics } from '@test/screens/fakes/biometrics';
import { expect, it } from 'vitest';

import type { PromptOutcome } from '@/src/lib/services/biometrics';

import { promptAlone, stepAfter, type UnlockStep, wasAwayTooLong } from './lock';

it.each<[PromptOutcome[], UnlockStep]>([
  [['cancelled'], 'retry'],
  [['cancelled', 'cancelled'], 'signIn'],
  [['failed'], 'signIn'],
  [['interrupted', 'cancelled', 'interrupted'], 'retry'],
  [['failed', 'cancelled', 'interrupted'], 'signIn'],
])('after %j the unlock screen is at %s', (outcomes, step) => {
  expect(outcomes.reduce<UnlockStep>(stepAfter, 'ask')).toBe(step);
});

it('locks after five minutes away, or when the clock was turned back', () => {
  expect(wasAwayTooLong(0, 299_999)).toBe(false);
  expect(wasAwayTooLong(0, 300_000)).toBe(true);
  expect(wasAwayTooLong(60_000, 0)).toBe(true);
});

it('shows one prompt at a time', async () => {
  const request = { title: 'Unlock', cancelLabel: 'Cancel', allowPasscode: false };
  const prompt = (): Promise<PromptOutcome> => promptAlone(fakeBiometrics(), request);

  expect(await Promise.all([prompt(), prompt()])).toEqual(['passed', 'interrupted']);
  expect(await prompt()).toBe('passed');
});
