import { bundledRoutes } from '@cengia/core/catalogue';
import { conditionApi } from '@cengia/core/conditions';
import { listApi } from '@cengia/core/lists';
import { massifsOf } from '@cengia/core/massifs';
import { type Route, routeApi } from '@cengia/core/routes';
import { beforeEach, describe, expect, it } from 'vitest';

import { aConditionReport } from '../../../../test/support/conditions';
import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { makeList } from '../../../../test/support/lists';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';

let server: TestServer;

beforeEach(async () => {
  server = await serverForTest({ storeUrls: { android: 'https://store.example/cengia' } });
});

async function read(url: string): Promise<string> {
  return (await server.app.inject(url)).body;
}

function pageOfOne(fits: (route: Route) => unknown, language = 'en'): Promise<string> {
  return read(`/route/${bundledRoutes.find(fits)?.id}?lang=${language}`);
}

function linkedRoutes(page: string): string[] {
  return page.match(/(?<=href="\/route\/)[\w-]+/g) ?? [];
}

describe("a route's web page", () => {
  it('puts a closure and recent hazards before any figure', async () => {
    server.setTime('2025-07-13T12:00:00Z');
    const body = aConditionReport({ routeId: BENINI.id, conditions: ['damaged_cable'] });
    await server.member('Ada').call(conditionApi.create, { body });

    expect(await read(`/route/${BENINI.id}`)).toMatch(
      /<main>.*Closed.*Cima Falkner.*Damaged cable.*12 Jul 2025.*Whole day/s,
    );

    server.setTime('2025-09-01T12:00:00Z');
    expect(await read(`/route/${BENINI.id}`)).not.toContain('Damaged cable');
  });

  it('marks an estimate, gives cautions, and says what no source tells', async () => {
    expect(await pageOfOne(({ estimated }) => estimated.includes('dayMin'))).toMatch(
      /Whole day<\/dt>\s*<dd[^>]*>≈\d/,
    );
    expect(await pageOfOne(({ cautions }) => cautions.includes('tunnel'), 'de')).toContain(
      'Stollen: Lampe mitnehmen',
    );
    expect(await pageOfOne(({ wayDown }) => !wayDown, 'it')).toContain(
      'Le nostre fonti non riportano la discesa.',
    );
  });

  it('sketches the day, and leads to the massif in the same language', async () => {
    const page = await read(`/route/${TRIDENTINA.id}?lang=it`);

    expect(page).toMatch(/<path class="cable" d="M[\d L]+"/);
    expect(page).toContain('href="/massif/sella?lang=it"');
  });
});

it("shows all of a list's routes, and the stores that the operator has named", async () => {
  const ada = server.member('Ada');
  const routeIds = bundledRoutes.slice(0, 12).map(({ id }) => id);
  const list = await makeList(ada, 'Summer', routeIds);
  await ada.call(listApi.edit, { params: list, body: { shared: true, note: 'Day 1\nDay 2' } });

  const page = await read(`/list/${list.id}`);

  expect(linkedRoutes(page)).toEqual(routeIds);
  expect(page).toContain('<p class="typed">Day 1\nDay 2</p>');
  expect(page).toContain('href="https://store.example/cengia">Google Play');
  expect(page).not.toContain('App Store');
});

it("gives a massif the app's routes, also where its id begins with another's", async () => {
  const { all } = massifsOf(bundledRoutes);
  const confusable = all.filter((one) =>
    all.some((other) => other !== one && one.id.startsWith(other.id)),
  );

  for (const { id, routes } of [...all.slice(0, 3), ...confusable]) {
    const page = await read(`/massif/${id}`);

    expect(linkedRoutes(page).sort()).toEqual(routes.map((route) => route.id).sort());
    expect(page).toContain(`href="cengia://massif/${id}"`);
  }
});

it('follows a route that a moderator moves to another massif', async () => {
  expect(linkedRoutes(await read('/massif/sella'))).toContain(TRIDENTINA.id);

  const body = { massif: 'Mur <del> Pisciadù' };
  await server.member('Mia', 'moderator').call(routeApi.edit, { params: TRIDENTINA, body });
  const page = await read('/massif/mur-del-pisciadu');

  expect(linkedRoutes(await read('/massif/sella'))).not.toContain(TRIDENTINA.id);
  expect(linkedRoutes(page)).toEqual([TRIDENTINA.id]);
  expect(page).not.toContain('<del>');
});
