import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** The wanted port if it is free, else any free one. The server needs its address before it starts. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, LOOPBACK);

  try {
    await once(probe, 'listening');
  } catch (error) {
    if (wanted === 0) throw error;

    return freePort();
  }

  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');

  return port;
}
