import { hash } from 'node:crypto';

import type { Endpoint, Reply, Sent } from '@cengia/core/api';
import { shiftDay } from '@cengia/core/days';
import type { Role } from '@cengia/core/members';
import { romeDay } from '@cengia/server/features/scores/periods';
import type { Server } from '@cengia/server/server';

import { signInByName } from '../server/accounts';

const MINUTE_MS = 60_000;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

export interface Actor {
  name: string;
  role?: Role;
}

/** The same label is the same id, so a run that starts over makes nothing twice. */
export function demoId(...label: (string | number)[]): string {
  return hash('sha256', label.join('/')).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}

/** Lets demo members call the real API on days gone by, by putting the server's clock back. */
export class Stage {
  readonly today: string;

  private readonly realClock: () => Date;
  private readonly tokens = new Map<string, string>();
  private readonly callsByDay = new Map<string, number>();

  constructor(readonly server: Server) {
    this.realClock = server.ctx.now;
    this.today = romeDay(this.realClock());
  }

  daysAgo(days: number): string {
    return shiftDay(this.today, -days);
  }

  async call<E extends Endpoint>(
    { by, on }: { by: Actor; on: string },
    endpoint: E,
    input: Sent<E> | { body: FormData },
  ): Promise<Reply<E>> {
    const { params = {}, query, body } = input as Parts;
    const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => String(params[name]));
    this.setClock(on);

    const response = await this.server.app.inject({
      method: endpoint.method,
      url,
      query,
      body,
      headers: { authorization: `Bearer ${this.tokenOf(by)}` },
    });
    if (response.statusCode >= 400) throw new Error(`Demo data, ${url}: ${response.body}`);

    return response.json();
  }

  /** Gives the server its clock back. */
  close(): void {
    this.server.ctx.now = this.realClock;
  }

  /** That day's afternoon, or a minute ago if it is still to come. Calls keep their order. */
  private setClock(day: string): void {
    const earlierCalls = this.callsByDay.get(day) ?? 0;
    this.callsByDay.set(day, earlierCalls + 1);

    const start = Math.min(Date.parse(`${day}T15:00Z`), this.realClock().getTime() - MINUTE_MS);
    this.server.ctx.now = () => new Date(start + earlierCalls);
  }

  private tokenOf({ name, role }: Actor): string {
    const known = this.tokens.get(name);
    if (known) return known;

    // They join on that day, but sign in today too: housekeeping clears a sign-in after a year.
    signInByName(this.server.ctx, name, role);
    const { token } = signInByName({ ...this.server.ctx, now: this.realClock }, name, role);
    this.tokens.set(name, token);

    return token;
  }
}
