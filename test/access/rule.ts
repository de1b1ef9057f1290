import type { InjectOptions } from 'fastify';

import type { TestMember, TestServer } from '../support/testServer';

export const VISITORS = ['guest', 'other', 'owner', 'moderator'] as const;
export type Visitor = (typeof VISITORS)[number];

/** New members for each request, so that a deletion or a sign-out spoils no other. */
export interface Cast extends Record<Exclude<Visitor, 'guest'>, TestMember> {
  server: TestServer;
}

export interface Attempt extends Pick<InjectOptions, 'query' | 'body' | 'headers'> {
  /** Fills each `:name` in the route's path. */
  params?: object;
}

/** Makes whatever the request needs, as `owner`'s, and gives the request. */
type Arrange = (cast: Cast) => Attempt | Promise<Attempt>;

export interface Rule {
  statuses: Record<Visitor, number>;
  arrange?: Arrange;
}

/** What each file in `rules/` exports as `rules`. A key is a route, such as `PUT /tips/:id`. */
export type Rules = Record<string, Rule>;

export function answers(statuses: Rule['statuses'], arrange?: Arrange): Rule {
  return { statuses, arrange };
}

/** Who asks makes no difference. */
export function alikeForAll(status: number, arrange?: Arrange): Rule {
  return answers({ guest: status, other: status, owner: status, moderator: status }, arrange);
}

export function anyone(arrange?: Arrange): Rule {
  return alikeForAll(200, arrange);
}

export function anyMember(arrange?: Arrange): Rule {
  return answers({ guest: 401, other: 200, owner: 200, moderator: 200 }, arrange);
}

export function ownerOnly(arrange: Arrange): Rule {
  return answers({ guest: 401, other: 403, owner: 200, moderator: 403 }, arrange);
}

export function moderatorOnly(arrange?: Arrange): Rule {
  return answers({ guest: 401, other: 403, owner: 403, moderator: 200 }, arrange);
}
