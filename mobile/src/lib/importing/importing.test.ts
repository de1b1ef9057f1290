import { bundledRoutes } from '@cengia/core/catalogue';
import { checkInApi, knownDate, NO_TIMES } from '@cengia/core/checkins';
import { shiftDay } from '@cengia/core/days';
import { isToBeAdded } from '@cengia/core/importing';
import { meApi } from '@cengia/core/members';
import { degradedLogbook } from '@test/imports/degraded';
import { exportOn } from '@test/support/exportOnPhone';
import { aCheckIn, BENINI, TRIDENTINA } from '@test/support/factories';
import { bringOn, logbookOn, reviewOn, saveOn } from '@test/support/importOnPhone';
import { addOwnRoute, climbOwnRoute } from '@test/support/ownRoutes';
import { serverForTest } from '@test/support/serverForTest';
import type { TestMember, TestServer } from '@test/support/testServer';
import { WiredPhone } from '@test/support/wiredPhone';
import { unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';

import type { Account } from '@/src/lib/auth/account';
import { LANGUAGES } from '@/src/lib/i18n/text/define';
import { unsentWrites } from '@/src/lib/sync/queue';

const LIST = 'Ferrata;Data;Note\nTridentina;22/7/2018;Fog\nBenini;2019;\nTajo de Ronda;ago 2020;';

let server: TestServer;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
});

async function phoneOf(member: TestMember, phone = new WiredPhone(server.url)): Promise<Account> {
  return (await phone.signIn(member)).session.account as Account;
}

async function undo(account: Account): Promise<void> {
  const imports = await account.store.read((draft) => draft.all('import'));
  imports.sort((a, b) => a.datedTicks.length - b.datedTicks.length);

  await account.write({ kind: 'undoImport', payload: { id: imports[0].id } });
}

/** All that a member would notice of their logbook. */
async function entriesOn(account: Account): Promise<object[]> {
  const { checkIns, ownRoutes, ownClimbs } = await logbookOn(account);

  return [...checkIns, ...ownClimbs]
    .map(({ id, userId, createdAt, imported, importId, ownRouteId, ...climb }) => {
      const { name, place, difficulty, gainM } =
        ownRoutes.find((route) => route.id === ownRouteId) ?? {};

      return { ...climb, date: knownDate(climb), name, place, difficulty, gainM };
    })
    .sort((a, b) => a.date.localeCompare(b.date));
}

describe('saving an import', () => {
  it('counts for statistics and badges, earns no points, and adds nothing the second time', async () => {
    const account = await phoneOf(ada);
    await bringOn(account, LIST);

    expect(await ada.call(meApi.get, {})).toMatchObject({
      reputation: 0,
      stats: { completedCount: 2 },
      badges: [{}],
    });
    expect((await reviewOn(account, LIST)).items.filter(isToBeAdded)).toEqual([]);
  });

  it('keeps each climb and own route once when two phones bring one file before either has synced', async () => {
    // More climbs of the own route than one batch holds.
    const repeats = Array.from(
      { length: 150 },
      (_row, at) => `Tajo de Ronda;${shiftDay('2021-01-01', at)};`,
    );
    const phones = [await phoneOf(ada), await phoneOf(ada)];

    for (const account of phones)
      await saveOn(account, await reviewOn(account, [LIST, ...repeats].join('\n')));
    for (const account of phones) await account.sync.now();

    expect(await logbookOn(phones[1])).toMatchObject({
      checkIns: { length: 2 },
      ownRoutes: { length: 1 },
      ownClimbs: { length: 151 },
    });
    expect(await phones[1].store.read(unsentWrites)).toEqual([]);
  });

  it('sends a thousand rows in a dozen requests', async () => {
    const phone = new WiredPhone(server.url);
    await bringOn(await phoneOf(ada, phone), degradedLogbook(bundledRoutes, 1000).text);

    expect(phone.asked.filter((path) => path.startsWith('/imports')).length).toBeLessThan(13);
    expect((await logbookOn(await phoneOf(ada))).checkIns.length).toBeGreaterThan(950);
  });

  it('keeps an edit behind a batch that has to be sent again', async () => {
    const phone = new WiredPhone(server.url);
    const account = await phoneOf(ada, phone);
    phone.interfere = (path) => (path.endsWith('/climbs') ? { status: 503, data: {} } : undefined);
    await bringOn(account, LIST);

    const [{ id }] = (await logbookOn(account)).checkIns;
    phone.interfere = () => undefined;
    await account.write({ kind: 'editCheckIn', payload: { id, changes: { rating: 5 } } });
    await account.sync.now();

    expect(await entriesOn(await phoneOf(ada))).toContainEqual(
      expect.objectContaining({ rating: 5 }),
    );
  });
});

describe('undoing an import', () => {
  it('gives a dated tick back, from another phone and before the server has heard', async () => {
    await ada.call(checkInApi.create, { body: aCheckIn({ imported: true, rating: 4 }) });
    const [first, second] = [await phoneOf(ada), await phoneOf(ada)];
    const before = await logbookOn(first);

    await bringOn(first, LIST);
    await second.sync.now();
    expect(await entriesOn(second)).toMatchObject([
      { routeId: TRIDENTINA.id, date: '2018-07-22', note: 'Fog', rating: 4 },
      { routeId: BENINI.id, date: '2019' },
      { name: 'Tajo de Ronda', date: '2020-08' },
    ]);

    await undo(second);
    expect(await logbookOn(second)).toEqual(before);

    await second.sync.now();
    await first.sync.now();
    expect(await logbookOn(first)).toEqual(before);
  });

  it('takes from a tick what it gave, but not what the member has written since', async () => {
    const tick = await ada.call(checkInApi.create, { body: aCheckIn({ imported: true }) });
    const account = await phoneOf(ada);

    await bringOn(account, 'Route;Date;Note;Duration;Partners\nTridentina;22/7/2018;Fog;4:30;Bea');
    expect(await entriesOn(account)).toMatchObject([
      { times: { totalMin: 270 }, partners: ['Bea'] },
    ]);

    await ada.call(checkInApi.edit, { params: tick, body: { note: 'Fog, then sun' } });
    await undo(account);
    await account.sync.now();

    expect(await entriesOn(account)).toMatchObject([
      { date: '', note: 'Fog, then sun', times: null, partners: [] },
    ]);
  });

  it('leaves a climb that a later import has dated, until that is undone too', async () => {
    const account = await phoneOf(ada);
    await bringOn(account, 'Tridentina');
    await bringOn(account, 'Tridentina 2018');

    await undo(account);
    await account.sync.now();
    expect(await entriesOn(account)).toMatchObject([{ date: '2018' }]);

    await undo(account);
    await account.sync.now();
    expect(await entriesOn(account)).toEqual([]);
  });
});

describe('our own exports', () => {
  it.each(LANGUAGES)('come back whole, as an archive and as a table in %s', async (language) => {
    const checkIns = [
      aCheckIn({ imported: true }),
      aCheckIn({
        date: '2024-03-04',
        note: '=to do; "turned back"\nthen went on',
        rating: 5,
        conditions: ['wet_rock', 'crowded'],
        partners: ['Anna e Luca', 'Solo'],
        times: { ...NO_TIMES, setOff: '07:04', atExit: '10:00', back: '11:56' },
      }),
      aCheckIn({
        date: '2016-08-01',
        datePrecision: 'month',
        keptPrivate: true,
        times: { ...NO_TIMES, totalMin: 9 },
      }),
    ];
    for (const body of checkIns) await ada.call(checkInApi.create, { body });

    const namesake = {
      name: 'Tridentina, 2 May',
      place: 'Perù',
      difficulty: 3,
      gainM: 1200,
    } as const;
    await climbOwnRoute(ada, await addOwnRoute(ada, namesake), { note: 'Hot' });

    const account = await phoneOf(ada);
    const zip = await exportOn(account, language);

    for (const [name, file] of Object.entries({ 'all.zip': zip, ...unzipSync(zip) })) {
      const fresh = await phoneOf(server.member(name));
      await bringOn(fresh, file, name);

      expect(await entriesOn(fresh), name).toEqual(await entriesOn(account));
      expect((await reviewOn(account, file, name)).items.filter(isToBeAdded)).toEqual([]);
    }
  });

  it('of earlier releases keep their ticks undated', async () => {
    const account = await phoneOf(ada);
    const made = {
      note: null,
      rating: null,
      conditions: [],
      createdAt: '2025-05-01T22:30:00.000Z',
    };
    const climbs = [
      { ...made, routeId: TRIDENTINA.id, date: '2015-07-14', imported: true },
      { ...made, routeId: BENINI.id, date: '2025-05-02', imported: true },
      { ...made, routeId: TRIDENTINA.id, date: '2025-05-02', imported: false },
    ];

    const json = JSON.stringify({
      format: 1,
      exportedAt: made.createdAt,
      records: { checkIn: climbs },
    });
    const csv = [
      'Date,Route,Region,Country,Grade,Gain (m),Highest point (m),Rating,Conditions,Note,Imported',
      ...climbs.map(({ date, routeId, imported }) =>
        [
          date,
          (routeId === BENINI.id ? BENINI : TRIDENTINA).name,
          ',,,,,,,',
          imported ? 'Yes' : 'No',
        ].join(),
      ),
    ].join('\n');

    for (const { items } of [
      await reviewOn(account, json, 'a.json'),
      await reviewOn(account, csv),
    ]) {
      expect(items.filter(isToBeAdded).map(({ date }) => date)).toEqual([
        '2015-07-14',
        '',
        '2025-05-02',
      ]);
    }
  });
});
