import { randomUUID } from 'node:crypto';

import type { NewCheckIn } from '@cengia/core/checkins';
import { localDay } from '@cengia/core/days';

/** Real routes that tests lean on. */
export const TRIDENTINA = { id: 'it-brigata-tridentina', name: 'Ferrata Brigata Tridentina' };
export const BENINI = {
  id: 'it-alfredo-e-rodolfo-benini',
  name: 'Ferrata Alfredo e Rodolfo Benini',
};

export function aCheckIn(changes: Partial<NewCheckIn> = {}): NewCheckIn {
  return {
    id: randomUUID(),
    routeId: TRIDENTINA.id,
    date: localDay(new Date()),
    note: null,
    rating: null,
    conditions: [],
    imported: false,
    ...changes,
  };
}
