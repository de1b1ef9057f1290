import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Made as a screen opens, so that however often it is saved, it makes one record. */
export function useNewId(): string {
  const [id] = useState(() => randomUUID());

  return id;
}
