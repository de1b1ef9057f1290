import { startTransition } from 'react';

/** Leaves room for a frame, but does not wait for one: a loading map can hold frames back. */
const BETWEEN_STEPS_MS = 8;

/** Draws a change in a task of its own, which a key or a tap can interrupt. Gives a way to cancel. */
export function inLaterStep(change: () => void): () => void {
  const timer = setTimeout(() => startTransition(change), BETWEEN_STEPS_MS);

  return () => clearTimeout(timer);
}
