import { aCheckIn } from '@test/support/factories';
import { accepted, noAnswer, refusal, ScriptedPhone } from '@test/support/scriptedPhone';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { Write } from './kinds';

const HOUR_MS = 3_600_000;

let phone: ScriptedPhone;

beforeEach(async () => {
  vi.useFakeTimers({ now: 0 });
  phone = await new ScriptedPhone().launch();
});

afterEach(() => void vi.useRealTimers());

function climb(note = ''): Write {
  return { kind: 'createCheckIn', payload: aCheckIn({ note }) };
}

it('sends once and retries five times under one key, waiting longer each time', async () => {
  const seconds: number[] = [];
  phone.onSend = () => {
    seconds.push(Date.now() / 1000);

    return noAnswer();
  };

  await phone.write(climb('Hail'));
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(seconds).toEqual([0, 2, 6, 14, 30, 62]);
  expect(new Set(phone.sent.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1);
  expect(await phone.unsent()).toMatchObject([{ state: 'failed', error: { code: 'unreachable' } }]);
  expect(await phone.logbook()).toMatchObject([{ note: 'Hail' }]);
});

it.each([408, 429, 500, 503])('tries again after a %i', async (status) => {
  phone.onSend = () => refusal(status);
  await phone.write(climb());

  expect(await phone.unsent()).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

it.each([403, 404, 409, 410, 422])(
  "fails at once on a %i, in the server's words",
  async (status) => {
    phone.onSend = () => refusal(status);
    await phone.write(climb());
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.sent).toHaveLength(1);
    expect(await phone.unsent()).toMatchObject([
      { state: 'failed', error: { message: `Refused with ${status}` } },
    ]);
  },
);

it('counts a write as sent if the server had it, and another phone has deleted its record', async () => {
  phone.onSend = () => ({ status: 410, data: { code: 'deleted_since', message: '' } });
  await phone.write(climb());

  expect(await phone.unsent()).toEqual([]);
});

it.each([200, 403])("takes a hut Wi-Fi's login page with a %i for no answer", async (status) => {
  phone.onSend = () => ({ status, data: '<html>Welcome to the hut</html>' });
  await phone.write(climb());

  expect(await phone.unsent()).toMatchObject([{ state: 'queued' }]);
});

it('waits as long as a busy server asks, however much is saved meanwhile', async () => {
  phone.onSend = () => ({ ...refusal(429), headers: { 'retry-after': '120' } });
  await phone.write(climb());
  await phone.write(climb());

  phone.onSend = () => accepted;
  await vi.advanceTimersByTimeAsync(119_000);
  expect(phone.sent).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(1000);
  expect(await phone.unsent()).toEqual([]);
});

it('uses no retry in a week with no signal, nor for the send that the signal cut off', async () => {
  phone.onSend = () => {
    phone.host.connection.setOnline(false);

    return noAnswer();
  };

  await phone.write(climb());
  await vi.advanceTimersByTimeAsync(7 * 24 * HOUR_MS);

  expect(phone.sent).toHaveLength(1);
  expect(await phone.unsent()).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

it('pauses on a 401 until the member has signed in again', async () => {
  const { sync } = phone.account;
  phone.onSend = () => refusal(401);
  await phone.write(climb(), climb());
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.sent).toHaveLength(1);
  expect(sync.status.getState().signInNeeded).toBe(true);
  expect(await phone.unsent()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);

  phone.onSend = () => accepted;
  sync.signedIn();
  await sync.now();
  expect(await phone.unsent()).toEqual([]);
});

it("does not ask for a second sign-in when the old token's 401 comes late", async () => {
  phone.onSend = () => {
    phone.account.sync.signedIn();

    return refusal(401);
  };
  await phone.write(climb());

  expect(phone.account.sync.status.getState().signInNeeded).toBe(false);
});

it('sends again, under the same key, what was on its way when the app was killed', async () => {
  phone.onSend = () => new Promise(() => undefined);
  void phone.write(climb());
  await vi.waitUntil(() => phone.sent.length === 1);

  phone.onSend = () => accepted;
  await phone.launch();
  const [interrupted] = await phone.unsent();
  await phone.account.sync.now();

  expect(interrupted).toMatchObject({ state: 'queued', attempts: 0 });
  expect(phone.sent.map(({ headers }) => headers['Idempotency-Key'])).toEqual([
    interrupted?.id,
    interrupted?.id,
  ]);
});

it('lets other writes pass one that the link cannot carry', async () => {
  phone.onSend = ({ data }) => (data.includes('Heavy') ? noAnswer() : accepted);
  await phone.write(climb('Heavy'), climb('Light'));
  await vi.advanceTimersByTimeAsync(2000);

  expect(await phone.unsent()).toMatchObject([{ subject: { text: 'Heavy' } }]);
});

describe('after one write got no answer six times, and another was refused', () => {
  const onlyTheRefused = [{ subject: { text: 'Refused' }, state: 'failed' }];

  beforeEach(async () => {
    phone.onSend = ({ data }) => (data.includes('Refused') ? refusal(422) : noAnswer());
    await phone.write(climb('Unanswered'), climb('Refused'));
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    phone.onSend = () => accepted;
  });

  it('sends the first by itself after a reconnect', async () => {
    phone.host.connection.setOnline(false);
    phone.host.connection.setOnline(true);
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(await phone.unsent()).toMatchObject(onlyTheRefused);
  });

  it('sends the first by itself after a relaunch', async () => {
    await phone.account.close();
    await phone.launch();
    await phone.account.sync.now();
    await vi.advanceTimersByTimeAsync(1);

    expect(await phone.unsent()).toMatchObject(onlyTheRefused);
  });

  it('keeps both failed while the server is down, and sends the first once it is back', async () => {
    const { onPull } = phone;
    phone.onPull = noAnswer;
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(await phone.unsent()).toMatchObject([{ state: 'failed' }, { state: 'failed' }]);

    phone.onPull = onPull;
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(await phone.unsent()).toMatchObject(onlyTheRefused);
  });
});
