import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Endpoint, Reply } from '@cengia/core/api';
import { routeApi } from '@cengia/core/routes';
import { syncApi } from '@cengia/core/sync';

interface Answer {
  endpoint: Endpoint;
  status: number;
  body: unknown;
  delayMs: number;
}

interface Received {
  method?: string;
  url?: string;
  body: unknown;
}

function isFor(endpoint: Endpoint, { method, url = '' }: Received): boolean {
  const pattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);

  return method === endpoint.method && pattern.test(url);
}

/** A server on loopback that gives canned replies, delays and errors. The latest one set wins. */
export class FakeApi {
  private readonly answers: Answer[] = [];
  private readonly received: Received[] = [];
  private readonly server = createServer(
    (request, response) => void this.answer(request, response),
  );

  constructor() {
    this.reply(routeApi.changed, { items: [], next: null });
    this.reply(syncApi.pull, { items: [], next: null, epoch: 0 });
  }

  reply<E extends Endpoint>(endpoint: E, body: Reply<E>, delayMs = 0): this {
    this.answers.unshift({ endpoint, status: 200, body, delayMs });

    return this;
  }

  refuse(endpoint: Endpoint, status: number, code: string, message: string): this {
    this.answers.unshift({ endpoint, status, body: { code, message }, delayMs: 0 });

    return this;
  }

  /** The bodies that the app has sent to an endpoint. */
  sentTo(endpoint: Endpoint): unknown[] {
    return this.received.filter((call) => isFor(endpoint, call)).map(({ body }) => body);
  }

  /** Gives its address. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');

    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  private async answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const sent = await text(request).catch(() => '');
    const isJson = sent && request.headers['content-type']?.includes('json');
    const call = {
      method: request.method,
      url: request.url,
      body: isJson ? JSON.parse(sent) : sent,
    };
    this.received.push(call);

    const answer = this.answers.find(({ endpoint }) => isFor(endpoint, call));
    await sleep(answer?.delayMs, null, { ref: false });

    response.writeHead(answer?.status ?? 404, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(answer?.body ?? { code: 'not_found', message: 'Not found' }));
  }
}
