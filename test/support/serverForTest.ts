import { onTestFinished } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** A fresh server that stops when the running test ends. */
export async function serverForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.stop);

  return server;
}
