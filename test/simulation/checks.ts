import { isDeepStrictEqual } from 'node:util';

import type { Me } from '@cengia/core/members';
import type { RecordType } from '@cengia/core/sync';
import { expect } from 'vitest';

import { kindOf } from '../../mobile/src/lib/sync/kinds';
import { actions, recordRules } from './actions';
import type { RecordRule } from './actions/area';
import { applyInTurn, readRecords, type StoredRecord } from './model';
import type { Neighbour } from './neighbour';
import { MEMBER, type SimulatedPhone } from './phone';
import { expectTotalsToEqualRecount } from './recount';
import type { SimulatedServer } from './server';
import type { Witness } from './witness';

function ruleFor({ type }: StoredRecord): RecordRule<unknown> | undefined {
  return recordRules[type as RecordType];
}

function byKey(records: StoredRecord[]): Record<string, unknown> {
  return Object.fromEntries(records.map(({ type, id, record }) => [`${type}:${id}`, record]));
}

/** The values that the member chose, by record. */
function chosenIn(records: StoredRecord[], { wasRestored }: Witness): Record<string, unknown> {
  const entries = records.flatMap((stored) => {
    const rule = ruleFor(stored);
    if (wasRestored && rule?.mayNotReturn?.(stored.record)) return [];

    const chosen = (wasRestored && rule?.lasting?.(stored.record)) || rule?.chosen(stored.record);

    const id = rule?.identity?.(stored.record) ?? stored.id;

    return chosen ? [[`${stored.type}:${id}`, chosen]] : [];
  });

  return Object.fromEntries(entries);
}

/**
 * Compares the server with each write applied once. Where a restore has left a write in doubt, it
 * passes over only the records that this write names, or that would differ without it.
 */
async function expectEachWriteOnce(
  onServer: StoredRecord[],
  witness: Witness,
  me: Me,
  neighbour: Neighbour,
): Promise<void> {
  async function outcomeWithout(writeId?: string): Promise<Record<string, unknown>> {
    const writes = witness.effective.filter(({ id }) => id !== writeId);
    const start = [{ type: 'me', id: me.id, record: me }];

    return chosenIn(await applyInTurn(start, writes, me.id, neighbour), witness);
  }

  const expected = await outcomeWithout();
  const open = new Set<string>();

  for (const write of witness.inDoubt) {
    const other = await outcomeWithout(write.id);

    open.add(kindOf(write).target(write.payload));
    for (const key of Object.keys({ ...expected, ...other })) {
      if (!isDeepStrictEqual(expected[key], other[key])) open.add(key);
    }
  }

  const certain = (chosen: Record<string, unknown>): object =>
    Object.fromEntries(Object.entries(chosen).filter(([key]) => !open.has(key)));

  expect(certain(chosenIn(onServer, witness)), 'A write was lost or counted twice').toEqual(
    certain(expected),
  );
}

/** What a phone held at a restore is back, unless the member deleted it or gave it up. */
async function lostInRestores(
  witness: Witness,
  onServer: StoredRecord[],
  me: Me,
  neighbour: Neighbour,
): Promise<string[]> {
  const undoings = [
    ...witness.writes.filter(({ kind }) => actions[kind]?.undoes),
    ...witness.writes.filter(
      (write) =>
        kindOf(write).effect !== 'create' && !actions[write.kind]?.creates?.(write.payload),
    ),
  ];
  const kept = await applyInTurn(witness.heldAtRestore, undoings, me.id, neighbour);
  const held = byKey(witness.heldAtRestore);
  const wanted = kept.filter((stored) => {
    const rule = `${stored.type}:${stored.id}` in held && ruleFor(stored);

    return rule && !rule.mayNotReturn?.(stored.record) && !witness.givenUp.has(stored.id);
  });
  const present = byKey(onServer);

  return Object.keys(byKey(wanted)).filter((key) => !(key in present));
}

/** A restore brings back no deleted record, even before any phone has called. */
export function expectNothingBack(before: StoredRecord[], after: StoredRecord[]): void {
  const present = byKey(before);
  const back = Object.keys(byKey(after.filter(ruleFor))).filter((key) => !(key in present));

  expect(back, 'Back after a restore').toEqual([]);
}

/** Judges a history that has come to rest. `me` is the member as they were before it. */
export async function checkOutcome(
  server: SimulatedServer,
  phones: SimulatedPhone[],
  witness: Witness,
  me: Me,
  neighbour: Neighbour,
): Promise<void> {
  const onServer = await server.recordsOf(MEMBER);

  expect(witness.faults, 'Faults on the way').toEqual([]);

  for (const phone of phones) {
    const shown = await phone.account.store.read(({ sql }) => readRecords(sql, 'shown'));

    expect(await phone.queue(), `Stuck on ${phone.name}`).toEqual([]);
    expect(byKey(shown), `${phone.name} differs from the server`).toEqual(byKey(onServer));
  }

  const unsent = [...witness.owed.values()].filter(
    ({ kind, payload }) => !actions[kind]?.needNotArrive?.(payload, witness.writes),
  );
  expect(unsent, 'Never reached the server').toEqual([]);
  expect(await lostInRestores(witness, onServer, me, neighbour), 'Lost in a restore').toEqual([]);
  expectTotalsToEqualRecount(server.ctx);
  await expectEachWriteOnce(onServer, witness, me, neighbour);
}
