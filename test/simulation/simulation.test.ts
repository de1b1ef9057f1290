import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { writeNames } from '../../mobile/src/lib/sync/kinds';
import { actions } from './actions';
import { runHistory } from './history';
import { addNeighbour, type Neighbour } from './neighbour';
import { SimulatedServer } from './server';

const USUAL_HISTORIES = 200;

// To play one history again: FIRST_SEED=17 HISTORIES=1 npx vitest run test/simulation
const { HISTORIES, FIRST_SEED } = z
  .object({
    HISTORIES: z.coerce.number().int().min(1).default(USUAL_HISTORIES),
    FIRST_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);

let server: SimulatedServer;
let neighbour: Neighbour;

beforeAll(async () => {
  server = await SimulatedServer.start();
  neighbour = await addNeighbour(server.lineFor('Bea'));

  // A seed gives the same history everywhere, with phones whose days are not the server's.
  vi.stubEnv('TZ', 'UTC');

  // A history decides when each round runs, so the syncers' own timers must never fire.
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});

afterAll(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await server.stop();
});

/** Gives the kinds of write that took effect. */
async function runHistories(firstSeed: number, count: number): Promise<Set<string>> {
  const kinds = new Set<string>();

  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    const { effective } = await runHistory(server, neighbour, seed);

    for (const { kind } of effective) kinds.add(kind);
    vi.clearAllTimers();
  }

  return kinds;
}

it('has an action in test/simulation/actions for every kind of write', () => {
  expect(writeNames.filter((kind) => !actions[kind])).toEqual([]);
});

it(
  `loses nothing and doubles nothing in ${HISTORIES} histories of two phones on a bad network`,
  { timeout: 60_000 + HISTORIES * 3000 },
  async () => {
    const kinds = await runHistories(FIRST_SEED, HISTORIES);

    if (HISTORIES >= USUAL_HISTORIES) expect(kinds).toEqual(new Set(Object.keys(actions)));
  },
);

it('fails when the server does not check for duplicates', async () => {
  const sqlite = server.ctx.db.$client;
  sqlite.exec('CREATE TRIGGER forgetful BEFORE INSERT ON receipts BEGIN SELECT RAISE(IGNORE); END');
  onTestFinished(() => void sqlite.exec('DROP TRIGGER forgetful'));

  await expect(runHistories(1, USUAL_HISTORIES)).rejects.toThrow('lost or counted twice');
});
