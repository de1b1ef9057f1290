import { tipApi } from '@cengia/core/tips';
import { describe, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../test/support/factories';
import { aTip, reputationOf } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';

describe('posting tips', () => {
  it('earns two points a tip, which a deletion takes back for good', async () => {
    const ada = (await serverForTest()).member('Ada');
    const body = aTip();

    await ada.call(tipApi.create, { body: aTip() });
    await ada.call(tipApi.create, { body });
    await ada.call(tipApi.edit, { params: body, body: { text: 'Start late.' } });

    expect(await ada.call(tipApi.create, { body })).toMatchObject({ text: 'Start late.' });
    expect(await reputationOf(ada)).toBe(4);

    await ada.call(tipApi.remove, { params: body });
    await expect(ada.call(tipApi.create, { body })).rejects.toMatchObject({ status: 410 });
    expect(await reputationOf(ada)).toBe(2);
  });

  it('refuses a slur, and names it', async () => {
    const ada = (await serverForTest()).member('Ada');
    const body = aTip({ text: 'Partite presto, prima dei terroni.' });

    await expect(ada.call(tipApi.create, { body })).rejects.toMatchObject({
      status: 422,
      code: 'offensive_word',
      message: 'Other people can read this. Take out "terroni"',
    });
  });

  it('lists each tip once, newest first, while more are added between pages', async () => {
    const server = await serverForTest();
    const ada = server.member('Ada');
    const texts = Array.from({ length: 25 }, (_, index) => `Tip number ${index}`);

    for (const [index, text] of texts.entries()) {
      server.setTime(index === 24 ? '2025-07-02T08:00:00Z' : '2025-07-01T08:00:00Z');
      await server.member(text).call(tipApi.create, { body: aTip({ text }) });
    }

    const params = TRIDENTINA;
    const first = await server.guest(tipApi.ofRoute, { params, query: {} });
    await ada.call(tipApi.create, { body: aTip() });
    const last = await server.guest(tipApi.ofRoute, {
      params,
      query: { cursor: first.next ?? '' },
    });

    const listed = [...first.items, ...last.items].map(({ text }) => text);
    expect(listed[0]).toBe('Tip number 24');
    expect(listed.sort()).toEqual(texts.sort());
    expect(last.next).toBeNull();
  });
});
