import { expect, it } from 'vitest';

import { Holds } from '@/src/lib/sync/order';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';

import type { Write } from '.';

const id = 'summer';

function adding(routeId: string): Write {
  return { kind: 'addListItem', payload: { listId: id, routeId, note: null, position: 0 } };
}

/** Whether a write waits while an earlier one is still being retried. */
function waitsFor(later: Write, earlier: Write): boolean {
  const queued = (write: Write): PendingWrite => ({ ...write, state: 'queued' }) as PendingWrite;
  const holds = new Holds();
  holds.add(queued(earlier));

  return holds.delays(queued(later));
}

it('sends a new order only after the routes that it places', () => {
  const reorder: Write = { kind: 'reorderListItems', payload: { listId: id, routeIds: ['sosat'] } };

  expect(waitsFor(reorder, adding('sosat'))).toBe(true);
  expect(waitsFor(adding('benini'), adding('sosat'))).toBe(false);
});

it("adds to a group's list after the group is made, and before it is left", () => {
  const start: Write = { kind: 'createGroup', payload: { id, name: 'Sunday club' } };

  expect(waitsFor(adding('sosat'), start)).toBe(true);
  expect(waitsFor({ kind: 'leaveGroup', payload: { id } }, adding('sosat'))).toBe(true);
});
