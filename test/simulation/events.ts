import { localDay } from '@cengia/core/days';

import { MAX_ATTEMPTS } from '../../mobile/src/lib/sync/backoff';
import type { Write, WriteName } from '../../mobile/src/lib/sync/kinds';
import { actions } from './actions';
import { expectNothingBack } from './checks';
import { readRecords } from './model';
import { type Neighbour, visit } from './neighbour';
import { MEMBER, type SimulatedPhone, type Surroundings } from './phone';

const DAY_MS = 86_400_000;

export interface Scene extends Surroundings {
  phones: [SimulatedPhone, SimulatedPhone];
  neighbour: Neighbour;
  /** The kinds of write that the member makes in this history. */
  kinds: WriteName[];
}

/** Makes one write that the phone's screens would offer just now. */
export async function saveSomething(phone: SimulatedPhone, scene: Scene): Promise<void> {
  const { dice, neighbour } = scene;
  const { store } = phone.account;
  const today = localDay(new Date());

  for (const kind of dice.shuffled(scene.kinds)) {
    const payload = await store.read(async (draft) =>
      actions[kind]?.make({ dice, draft, folder: store.folder, neighbour, today }),
    );

    if (payload) return phone.save({ kind, payload } as Write);
  }
}

/** Tells the witness what the phones have as the server loses data. */
async function noteLoss({ witness, phones }: Scene): Promise<void> {
  const queued = await Promise.all(phones.map((phone) => phone.queue()));
  const held = await Promise.all(
    phones.map(({ account }) => account.store.read(({ sql }) => readRecords(sql, 'confirmed'))),
  );
  witness.restored(queued.flat(), held.flat());
}

export const WEIGHTS = {
  save: 64,
  loseSignal: 3,
  findSignal: 7,
  outage: 2,
  stragglers: 4,
  retry: 3,
  discard: 3,
  signInExpires: 2,
  signIn: 5,
  clockGoesWrong: 2,
  neighbourVisits: 3,
  backUp: 3,
  restore: 3,
  rollBack: 2,
};

type Event = (phone: SimulatedPhone, scene: Scene) => unknown;

export const EVENTS: Record<keyof typeof WEIGHTS, Event> = {
  save: saveSomething,
  loseSignal: (phone) => phone.host.connection.setOnline(false),
  findSignal: (phone) => phone.host.connection.setOnline(true),
  stragglers: (_phone, { network }) => network.deliverStragglers(),
  retry: (phone) => phone.retryAll(),
  signInExpires: (phone) => phone.expireSignIn(),
  signIn: (phone) => phone.signIn(),
  neighbourVisits: (phone, { neighbour, dice }) => visit(neighbour, phone.account.store, dice),

  /** No answer for long enough that a write runs out of retries. */
  async outage(phone, scene) {
    await saveSomething(phone, scene);

    scene.network.onlyFate = scene.dice.pick(['requestLost', 'replyLost'] as const);
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) await phone.sync();
    scene.network.onlyFate = null;
  },

  async discard(phone, { dice }) {
    const id = dice.pick(await phone.failed());
    if (id) await phone.discard(id);
  },

  clockGoesWrong(phone, { dice }) {
    phone.clockErrorMs = dice.pick([-3650, -1, 0.5, 3]) * DAY_MS;
  },

  backUp(_phone, { server, witness }) {
    server.backUp();
    witness.backedUp();
  },

  async restore(_phone, scene) {
    const before = await scene.server.recordsOf(MEMBER);
    await noteLoss(scene);
    scene.server.restore();

    expectNothingBack(before, await scene.server.recordsOf(MEMBER));
  },

  async rollBack(_phone, scene) {
    await noteLoss(scene);
    scene.server.rollBack();
    // Their connections end with the machine, and no epoch would yet turn them away.
    scene.network.dropStragglers();
  },
};
