import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../../catalogue';
import { tableOfText } from '../files/text';
import type { Roles } from './layout';
import { readTable, type TableClimb } from './readTable';

async function read(lines: string[], roles?: Roles): Promise<TableClimb[]> {
  const table = tableOfText(lines.join('\n'), 'a.csv');
  const { climbs } = await readTable(table, { routes: bundledRoutes, roles });

  return climbs.filter(({ verdict }) => verdict.is !== 'leftOut');
}

async function datesOf(...cells: string[]): Promise<string[]> {
  const climbs = await read(['Date\tFerrata', ...cells.map((cell) => `${cell}\tTridentina`)]);

  return climbs.map(({ date }) => date);
}

describe('dates', () => {
  it.each([
    ['2016-08-14T07:30:00', '2016-08-14'],
    ['2016.08.14', '2016-08-14'],
    ['14-08-16', '2016-08-14'],
    ['3.4.98', '1998-04-03'],
    ['14 08 2016', '2016-08-14'],
    ['14-Aug-16', '2016-08-14'],
    ["14 ago '16", '2016-08-14'],
    ['14AUG2016', '2016-08-14'],
    ['mar 16 ago 2016', '2016-08-16'],
    ['Sunday the 14th of August, 2016', '2016-08-14'],
    ['Aug. 14th 2016', '2016-08-14'],
    ['So., 14. Jänner 2016', '2016-01-14'],
    ['8/14/2016 7:30 AM', '2016-08-14'],
    ['13 e 14 agosto 2016', '2016-08-13'],
    ['13/14 agosto 2016', '2016-08-13'],
    ['13. - 14.08.2016', '2016-08-13'],
    ['13./14.8.16', '2016-08-13'],
    ['13/08/2016 - 14/08/2016', '2016-08-13'],
    ['31 July - 2 August 2016', '2016-07-31'],
    ['July 31 - August 2, 2016', '2016-07-31'],
    ['42596', '2016-08-14'],
    ['2016/09/??', '2016-09'],
    ['xx.09.2016', '2016-09'],
    ['00.09.2016', '2016-09'],
    ['9/2016', '2016-09'],
    ["Sept '16", '2016-09'],
    ['settembre 16', '2016-09'],
    ['Ende Mai 2016', '2016-05'],
    ['31/02/2016', '2016-02'],
    ['luglio/agosto 2016', '2016'],
    ['Juli oder August 2016', '2016'],
    ['??/??/2016', '2016'],
    ['estate 2016', '2016'],
    ['2016?', '2016'],
    ['2016.0', '2016'],
    ['12 o 13 luglio 2016', '2016-07'],
    ['luglio 2015 o 2016', ''],
    ['2015 o 2016', ''],
    ['2015-2016', ''],
    ['before 2010', ''],
    ["anni '90", ''],
    ['1990s', ''],
    ['14 August', ''],
    ['boh', ''],
  ])('reads %s as "%s"', async (cell, date) => {
    expect(await datesOf(cell)).toEqual([date]);
  });

  it('takes the order of day and month from any date that shows it', async () => {
    expect(await datesOf('03/04/19', '25/04/19')).toEqual(['2019-04-03', '2019-04-25']);
    expect(await datesOf('03/04/19', '04/25/19')).toEqual(['2019-03-04', '2019-04-25']);
  });

  it.each([[['05/05/19']], [['25/04/19', '04/25/19']]])(
    'leaves the order open beside %s',
    async (others) => {
      const [first] = await read([
        'Date;Route',
        ...['03/04/19', ...others].map((date) => `${date};Lipella`),
      ]);

      expect(first).toMatchObject({
        date: '2019',
        eitherWay: { dayFirst: '2019-04-03', monthFirst: '2019-03-04' },
      });
    },
  );

  it('joins columns for year, month and day', async () => {
    const climbs = await read([
      'Anno;Mese;Giorno;Ferrata',
      '2016;agosto;14;Lipella',
      '2017;7;;Tridentina',
      ';;;Colodri',
    ]);

    expect(climbs.map(({ date }) => date)).toEqual(['2016-08-14', '2017-07', '']);
  });

  it.each([
    ['Ende August Tridentina 400 m', '2019-08'],
    ['Gamma 1 - 5 May', '2019-05-05'],
    ['Tridentina 400 m, 2.30 h', '2019'],
    ['Tridentina (K3/4) 4/5 stars', '2019'],
    ['Ferrata degli Alpini 1915-1918', '2019'],
    ['Monte Roen 2016 m', '2019'],
  ])('takes no other number for a date in "%s"', async (line, date) => {
    const [climb] = await read(['2019', `- ${line}`, '- Lipella 25/7']);

    expect(climb?.date).toBe(date);
  });
});

describe('columns', () => {
  it('finds them with no headings', async () => {
    expect(
      await read(['1\tSella\tTridentina\t2585\t22/7/2018', '2\tTofane\tLipella\t2000\t23/7/2018']),
    ).toMatchObject([
      { verdict: { routeId: 'it-brigata-tridentina' }, date: '2018-07-22' },
      { verdict: { routeId: 'it-giovanni-lipella' }, date: '2018-07-23' },
    ]);
  });

  it('reads those that the member chooses', async () => {
    const [climb] = await read(['Ferrata;Data;X', 'Lipella;2001;2002'], ['route', null, 'date']);

    expect(climb?.date).toBe('2002');
  });

  it('keeps partners, hours, stars and notes, and the figures of an own route', async () => {
    const climbs = await read([
      'Ferrata;Luogo;Diff.;Dislivello;Con chi;Ore;Voto;Note',
      'Tajo de Ronda;Spagna;C/D;1.200 m;Anna e Luca;5,5;****;"caldo; bella"',
    ]);

    expect(climbs).toMatchObject([
      {
        verdict: { is: 'own' },
        asOwn: { name: 'Tajo de Ronda', place: 'Spagna', difficulty: 4, gainM: 1200 },
        details: {
          partners: ['Anna', 'Luca'],
          times: { totalMin: 330 },
          rating: 4,
          note: 'caldo; bella',
        },
      },
    ]);
  });

  it('takes a line of a list apart', async () => {
    expect(await read(['- Lipella, 14 July 2019 with Tom and Eva - snow on top'])).toMatchObject([
      { date: '2019-07-14', details: { partners: ['Tom', 'Eva'], note: 'snow on top' } },
    ]);
  });

  it('leaves out what a checklist has not ticked', async () => {
    const climbs = await read([
      'Klettersteig;Gemacht',
      'Drachenwand;x',
      'Königsjodler;',
      'Seewand;nein',
    ]);

    expect(climbs.map(({ source }) => source.row)).toEqual([2]);
  });
});
