import { readdirSync } from 'node:fs';

import { expect, it } from 'vitest';
import type { StoreApi } from 'zustand';

import { restartPersonalStores } from './personal';

const files = readdirSync(__dirname).filter((name) => !/^personal\.|\.test\./.test(name));

it.each(files)('keeps nothing in %s of a member who has left', async (file) => {
  const exported = Object.values<Partial<StoreApi<unknown>>>(await import(`${__dirname}/${file}`));
  const stores = exported.filter(({ setState }) => setState) as StoreApi<unknown>[];

  for (const store of stores) store.setState('Secret plans', true);
  restartPersonalStores();

  expect(stores).not.toEqual([]);
  for (const store of stores) expect(store.getState()).toBe(store.getInitialState());
});
