import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../../catalogue';
import { tableOfText } from '../files/text';
import { withUndatedSheetsAsked } from '../review/undatedSheets';
import { readTable, type TableClimb } from './readTable';

const routes = bundledRoutes;

const FERRATAS = 'Ferrata;Zona;Note';
const STRAVA = 'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description';
const DATED = ['Lipella 14/7/2019', 'Colodri 3/5/2020', 'Strobel 5/8/2021', 'Vandelli 6/8/2021'];

/** The climbs of the last of these lines. */
async function lastOf(...lines: string[]): Promise<TableClimb[]> {
  const { climbs } = await readTable(tableOfText(lines.join('\n'), 'a.csv'), { routes });

  return climbs.filter(({ source }) => source.row === lines.length);
}

/** Each one's route, or a question mark and the route that is offered first. */
function outcomeOf(climbs: TableClimb[]): string {
  return climbs
    .map(({ verdict }) => {
      if (verdict.is === 'doubtful') return `? ${verdict.routeIds[0] ?? ''}`.trim();

      return verdict.is === 'route' ? verdict.routeId : verdict.is;
    })
    .join(' + ');
}

describe('a name', () => {
  it.each([
    // A word that the route does not account for.
    ['Ferrata del Canalone - rif. Treviso;;', '? it-via-del-canalone-all-agner'],
    ['Kleiner Drachenwand-Klettersteig;;', '? at-drachenwand-klettersteig'],
    ['Picnic below the Tomaselli ferrata;;', '? it-tomaselli'],
    ['Chäligang Engstligen;;', 'ch-chaeligang-klettersteig'],
    ['Drachenwand Hirschsteig;;', '? at-drachenwand-klettersteig'],
    ['Hanzova pot on Prisojnik;;', '? si-hanzova-pot-na-malo-mojstrovko'],
    ['Plattkofel (O. Schuster);;', 'it-oskar-schuster'],
    ['elenco ferrate (a memoria + foto);;', '? it-memoria'],
    ['Did Pisetta K5 3h;;', 'it-rino-pisetta'],
    // A slip, with and without a witness.
    ['Potron;;', '? it-porton'],
    ['Potron;Pale di San Martino;', 'it-porton'],
    ['Hausbachnall;;', 'de-hausbachfall-klettersteig'],
    // A word that any ferrata could be called by, somewhere else.
    ['Ferrata del Cacciatore;Sicilia;', '? it-cacciatore'],
    // A name to which the catalogue adds a place.
    ['Hundskopf-Klettersteig;;', '? at-hundskopf-klettersteig-kirchdorf-in-tirol'],
    // A summit that two routes share, and the title of one of them.
    ['Piz Boè;;', '? it-piz-boe'],
    ['Ferrata del Piz Boè;;', 'it-piz-boe'],
    ['Vandelli?;;', '? it-vandelli'],
    // What stands beside a route need not be a second one.
    [
      'Absamer Klettersteig + Bettelwurfhütte;;',
      'at-absamer-klettersteig + ? at-bettelwurf-klettersteig',
    ],
    [
      'Bolver Lugli e bivacco Fiamme Gialle;;',
      'it-bolver-lugli + ? it-fiamme-gialle-alla-croda-granda',
    ],
    ['Benini + Bocchette Alte;;', 'it-alfredo-e-rodolfo-benini + it-bocchette-alte'],
    ['Rotwand and Masare;;', 'it-roda-di-vael + it-masare'],
  ])('"%s" is %s', async (row, outcome) => {
    expect(outcomeOf(await lastOf(FERRATAS, row))).toBe(outcome);
  });
});

describe('a note', () => {
  it.each([
    'backed off at the first wall',
    "couldn't get up the first wall",
    'too icy',
    "non ce l'ho fatta",
    'solo accompagnato Luca',
    'nur 1. Sektion',
    'ohne KS',
    'geplant',
  ])('"%s" makes a question of a sure name', async (note) => {
    expect(outcomeOf(await lastOf('Ferrata;Data;?', `Tomaselli;14.7.2019;${note}`))).toBe(
      '? it-tomaselli',
    );
  });

  it.each([
    ['Tomaselli;;non finisce mai', 'it-tomaselli'],
    ['Sassongher;;col sentiero', '? it-sassongher'],
    ['Sassongher;;discesa col sentiero', 'it-sassongher'],
  ])('leaves "%s" as %s', async (row, outcome) => {
    expect(outcomeOf(await lastOf(FERRATAS, row))).toBe(outcome);
  });
});

it.each([
  ['Drachenwand,Hike,', '? at-drachenwand-klettersteig'],
  ['Drachenwand,Rock Climb,', 'at-drachenwand-klettersteig'],
  ['Averau,Rock Climb,6 pitches', '? it-averau'],
  ['Colodri - Via Somadossi,Rock Climb,', '? it-colodri'],
  ['Skywalk,Hike,', '? at-skywalk-klettersteig'],
  ['Paternkofel,Hike,Innerkofler tunnels', 'it-innerkofler-de-luca'],
  ['Morning Rock Climb,Rock Climb,Bettieres via ferrata', 'fr-bettieres'],
  ['Pojesi,Hike,', 'it-angelo-pojesi'],
])('among other sports, takes "%s" for %s', async (row, outcome) => {
  expect(outcomeOf(await lastOf(STRAVA, `1,2021-07-04,${row}`))).toBe(outcome);
});

describe('where a row stands', () => {
  it.each([
    [[...DATED, '', 'Hikes', 'Sassongher 7/8/2021'], '? it-sassongher'],
    [[...DATED, 'Nel cassetto', 'Pisetta', 'Tomaselli'], '? it-tomaselli'],
    [['2019', 'Lipella', 'Strobel', '', 'If the knee holds', 'Tomaselli'], '? it-tomaselli'],
    [[...DATED.map((line) => `✅ ${line}`), 'Tomaselli 7/8/2021'], '? it-tomaselli'],
    [[...DATED, '', 'Not done', 'Tomaselli'], '? it-tomaselli'],
    [[...DATED, 'Noch nicht gemacht', 'Tomaselli'], 'leftOut'],
    [[...DATED, '~~Tomaselli~~'], 'leftOut'],
  ])('makes of %j %s', async (lines, outcome) => {
    expect(outcomeOf(await lastOf(...lines))).toBe(outcome);
  });

  it.each([
    ['Traumtouren', '? it-tomaselli'],
    ['Senza data', 'it-tomaselli'],
  ])('makes of an undated sheet "%s" %s', async (sheet, outcome) => {
    const file = 'a.xlsx';
    const dated = await readTable({ file, sheet: 'A', rows: [['Lipella 2019']] }, { routes });
    const undated = await readTable({ file, sheet, rows: [['Tomaselli']] }, { routes });

    const [, ...last] = withUndatedSheetsAsked([...dated.climbs, ...undated.climbs]);

    expect(outcomeOf(last)).toBe(outcome);
  });
});

it.each([
  [['— 2020 —', '✅ 14/6 Lipella'], '2020-06-14'],
  [['Garda 2018', '21 Apr - Colodri'], '2018-04-21'],
  [['Bocchette 2015', 'Strobel', 'Lipella 2017', 'Vandelli'], ''],
  [['Cima Alta 2018', '21 Apr - Colodri'], ''],
  [['Data;Ferrata;Note', '2018;;3 uscite', '14/7;Lipella;'], '2018-07-14'],
  [['2018', 'Cabirol settembre'], '2018-09'],
  [['2018', 'Lipella 14 July, as in 2015'], '2018-07-14'],
  [['2018', 'Lipella (rebuilt 2015)'], ''],
  [['2018', 'Lipella 15/7 and Strobel 17/7'], '2018'],
  [['2018', 'Lipella', '2019 was wet', 'Strobel'], ''],
  [['My ferratas (updated Nov 2024)', '', '- Lipella'], ''],
  [['12 March 2024', 'Lipella', 'Strobel', 'Vandelli', 'Colodri', 'Tomaselli'], ''],
])('dates the last of %j "%s"', async (lines, date) => {
  expect((await lastOf(...lines))[0]?.date).toBe(date);
});
