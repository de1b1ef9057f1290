import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

const TWIN_OFFSET = 20_000;

interface HeldPort {
  port: number;
  release: () => Promise<unknown>;
}

/** Keeps a port from others, or any free one for 0. A server needs its address before it starts. */
export async function holdPort(wanted: number): Promise<HeldPort> {
  const holder = createServer((socket) => socket.destroy()).listen(wanted, LOOPBACK);
  await once(holder, 'listening');

  const { port } = holder.unref().address() as AddressInfo;

  return { port, release: () => once(holder.close(), 'close') };
}

/**
 * The wanted port if it is free, else any free one. Seconds pass before a server listens there, so
 * its twin stays held for as long as this process runs. Another that starts meanwhile keeps away.
 */
export async function freePort(wanted: number): Promise<number> {
  const { port, release } = await holdPort(wanted + TWIN_OFFSET)
    .then(() => holdPort(wanted))
    .catch(() => holdPort(0));
  await release();

  return port;
}
