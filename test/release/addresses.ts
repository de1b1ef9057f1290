import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { type Change, syncApi } from '@cengia/core/sync';

import { DEMO_ROUTES } from '../../dev/demo/routes';
import type { TestMember } from '../support/testServer';

/** `(tabs)/index.tsx` is `/`, and `route/[id]/tip.tsx` is `/route/[id]/tip`. */
function routerPaths(): string[] {
  return readdirSync(join(__dirname, '../../mobile/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
    .sort();
}

async function recordsOf(member: TestMember, cursor = '0'): Promise<Change[]> {
  const { items, next } = await member.call(syncApi.pull, { query: { cursor } });
  const rest = next === null ? [] : await recordsOf(member, next);

  return [...items.filter(({ record }) => record), ...rest];
}

/**
 * An address for each file of the router. The folder before a parameter says what it stands for:
 * `check-in/[id]` gets the member's first `checkIn`. One that names nothing of theirs gets a route.
 */
export async function everyAddress(member: TestMember): Promise<string[]> {
  const records = await recordsOf(member);

  function firstOf(folder: string): Change | undefined {
    return records.find(({ type }) => type.toLowerCase() === folder.replaceAll('-', ''));
  }

  function valueAfter([folder = '', parent = '']: string[]): string {
    if (folder === 'member') return member.id;
    if (folder === 'massif') return 'sella';
    if (folder === 'join') return String(Object(firstOf(parent)?.record).inviteCode);

    return firstOf(folder)?.id ?? DEMO_ROUTES.tower.id;
  }

  return routerPaths().map((path) =>
    path
      .split('/')
      .map((part, at, parts) => (part[0] === '[' ? valueAfter(parts.slice(0, at).reverse()) : part))
      .join('/'),
  );
}
