import { randomUUID } from 'node:crypto';

import { listApi, listItemApi } from '@cengia/core/lists';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { startGroup } from '../../../../test/support/groups';
import { planOuting } from '../../../../test/support/outings';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';

let server: TestServer;

beforeEach(async () => {
  server = await serverForTest();
});

function visit(url: string, languages = '*'): Promise<LightMyRequestResponse> {
  return server.app.inject({ url, headers: { 'accept-language': languages } });
}

describe('a link opened in a browser', () => {
  it('shows a route, with a preview for chat apps and a way into the app', async () => {
    const { body } = await visit(`/route/${BENINI.id}`);

    expect(body).toContain(`<meta property="og:title" content="${BENINI.name}">`);
    expect(body).toContain('<meta property="og:description" content="Closed · K3 · ');
    expect(body).toContain(`href="cengia://route/${BENINI.id}"`);

    const picture = await visit(String(/og:image" content="(.*?)"/.exec(body)?.[1]));
    expect(await sharp(picture.rawPayload).metadata()).toMatchObject({
      format: 'png',
      width: 1200,
    });
  });

  it('tells nothing of an outing, not even whether its link works', async () => {
    const code = String((await planOuting(server.member('Ada'))).inviteCode);
    const { body } = await visit(`/outing/join/${code}`);

    expect(body).toContain(`href="cengia://outing/join/${code}"`);
    expect(body.replaceAll(code, 'other')).toBe((await visit('/outing/join/other')).body);
  });

  it('may end in a slash', async () => {
    expect((await visit(`/route/${BENINI.id}/`)).body).toContain(BENINI.name);
  });

  it.each([
    ['de-AT', 'In Cengia öffnen'],
    ['fr-CH, fr;q=0.9, en;q=0.5, it;q=0.8', 'Apri in Cengia'],
    ['sl', 'Open in Cengia'],
  ])('answers a browser that asks for %s', async (languages, words) => {
    expect((await visit(`/route/${TRIDENTINA.id}`, languages)).body).toContain(words);
  });

  it('shows a list only once it is shared, and what its owner typed stays text', async () => {
    const ada = server.member('Ada');
    const id = randomUUID();
    await ada.call(listApi.create, { body: { id, name: '"><b>Summer</b>' } });
    await ada.call(listItemApi.add, { params: { id }, body: { routeId: TRIDENTINA.id } });

    const hidden = await visit(`/list/${id}`);
    expect(hidden.statusCode).toBe(403);
    expect(hidden.body).toContain('<h1>This list is private</h1>');
    expect(hidden.body).not.toMatch(/Summer|Ada/);

    await ada.call(listApi.edit, { params: { id }, body: { shared: true, note: '<b>Soon</b>' } });

    const { body } = await visit(`/list/${id}`);
    expect(body).toContain('<h1>&quot;&gt;&lt;b&gt;Summer&lt;/b&gt;</h1>');
    expect(body).toContain(TRIDENTINA.name);
    expect(body).toContain('noindex');
    expect(body).not.toContain('<b>');
  });

  it('names the group that an invite leads to', async () => {
    const { name, inviteCode } = await startGroup(server.member('Ada'));
    const { body } = await visit(`/group/join/${String(inviteCode).toUpperCase()}`);

    expect(body).toContain(`<h1>${name}</h1>`);
    expect(body).toContain(`href="cengia://group/join/${inviteCode}"`);
  });

  it('says "Not found" for an unknown route, massif, list or invite', async () => {
    for (const url of ['/route/none', '/massif/sella-none', '/list/none', '/group/join/none']) {
      expect(await visit(url)).toMatchObject({
        statusCode: 404,
        body: expect.stringContaining('<h1>Not found</h1>'),
      });
    }
  });

  it("hands a sign-in's answer to our own package, and to nobody else", async () => {
    const answer = new URLSearchParams({ state: '#Intent;package=other;end"', code: '4/SECRET' });
    const { body, headers } = await visit(`/signed-in?${answer}&extra=1`);
    const address = `${new URL(server.url).host}/signed-in?${answer}`.replace('&', '&amp;');

    expect(body).toContain(
      `href="intent://${address}#Intent;scheme=https;package=app.cengia.mobile;end"`,
    );
    expect(body.match(/SECRET/g)).toHaveLength(1);
    expect(headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });
});
