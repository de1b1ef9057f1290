import { chooseKinds } from './actions';
import { checkOutcome } from './checks';
import { Dice } from './dice';
import { EVENTS, saveSomething, type Scene, WEIGHTS } from './events';
import type { Neighbour } from './neighbour';
import { Network } from './network';
import { MEMBER, SimulatedPhone } from './phone';
import type { SimulatedServer } from './server';
import { Witness } from './witness';

const STEPS = 24;
const STEP_MS = 3_600_000;
const MOST_ROUNDS_TO_REST = 20;

/** Signs in again where it must, retries what failed, and discards what is refused once more. */
async function drain(phone: SimulatedPhone, mayDiscard: boolean): Promise<void> {
  phone.pickUp();
  phone.host.connection.setOnline(true);
  await phone.retryAll();

  for (let round = 0; round < MOST_ROUNDS_TO_REST; round += 1) {
    await phone.sync();

    const [refused] = await phone.failed();

    if (phone.account.sync.status.getState().signInNeeded) await phone.signIn();
    else if (refused && mayDiscard) await phone.discard(refused);
    else if (refused || (await phone.queue()).length === 0) return;
  }
}

async function comeToRest({ network, phones, witness }: Scene): Promise<void> {
  witness.note('The network calms down');
  network.onlyFate = 'arrives';

  for (const phone of phones) await drain(phone, false);
  for (const phone of phones) await drain(phone, true);
  await network.deliverStragglers();
  for (const phone of phones) await phone.sync();
}

async function play(scene: Scene): Promise<void> {
  const { server, dice, phones, witness } = scene;

  for (let step = 0; step < STEPS; step += 1) {
    const phone = dice.pick(phones);
    const event = dice.weighted(WEIGHTS);

    server.clock.now += STEP_MS;
    phone.pickUp();
    witness.note(`${phone.name}: ${event}`);

    await EVENTS[event](phone, scene);
    if (dice.oneIn(2)) await phone.sync();
  }
}

/** Plays a day of one member with two phones. It throws, with the whole story, if a check fails. */
export async function runHistory(
  server: SimulatedServer,
  neighbour: Neighbour,
  seed: number,
): Promise<Witness> {
  const dice = new Dice(seed);
  const witness = new Witness();
  const network = new Network(server, witness, dice);

  await server.undoAfter(async () => {
    async function meanwhile(): Promise<void> {
      const phone = dice.pick(scene.phones);

      await saveSomething(phone, scene);
      await phone.sync();
    }

    const around = { server, network, witness, dice, meanwhile };
    const phones: Scene['phones'] = [
      await SimulatedPhone.signedIn('Phone A', around),
      await SimulatedPhone.signedIn('Phone B', around),
    ];
    const scene: Scene = { ...around, phones, neighbour, kinds: chooseKinds(dice) };
    const { user } = server.signIn(MEMBER);
    server.backUp();

    try {
      await play(scene);
      await comeToRest(scene);
      await checkOutcome(server, phones, witness, user, neighbour);
    } catch (cause) {
      throw new Error([`Seed ${seed}: ${cause}`, ...witness.story].join('\n'), { cause });
    }
  });

  return witness;
}
