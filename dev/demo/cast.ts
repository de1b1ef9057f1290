import { bundledRoutes } from '@cengia/core/catalogue';
import type { Grade, Route } from '@cengia/core/routes';

import { DEMO_ACCOUNTS } from '../server/accounts';
import { DEMO_ROUTES } from './routes';
import { type Actor, demoId } from './stage';

const FIRST_NAMES = 'Anna Bruno Chiara Dieter Elena Franz Giulia Hannes Ilaria Jonas Katrin Luca';

export const SEASONED: Actor = DEMO_ACCOUNTS.seasoned;
export const MODERATOR: Actor = { ...DEMO_ACCOUNTS.moderator, role: 'moderator' };
export const CROWD: Actor[] = FIRST_NAMES.split(' ').map((name) => ({ name: `Demo ${name}` }));

/** Counts round and round the items, so that any index has one. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Real routes with a recorded gain, so that statistics add up, in a fixed but mixed order. */
export function realRoutes(...grades: Grade[]): Route[] {
  return bundledRoutes
    .filter(({ difficulty, gainM, closure }) => grades.includes(difficulty) && gainM && !closure)
    .sort((a, b) => demoId(a.id).localeCompare(demoId(b.id)));
}

/** Where the crowd goes, most often to the first. */
export const POPULAR = [
  DEMO_ROUTES.tower.id,
  'it-brigata-tridentina',
  DEMO_ROUTES.ledges.id,
  ...realRoutes(3, 4)
    .filter(({ region }) => region === DEMO_ROUTES.tower.region)
    .slice(0, 7)
    .map(({ id }) => id),
];

/** Nothing is ever said about the state of a real route. */
export function isMadeUp(routeId: string): boolean {
  return Object.values(DEMO_ROUTES).some(({ id }) => id === routeId);
}
