import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../../catalogue';
import { tableOfText } from '../files/text';
import type { Verdict } from '../found';
import { readTable } from './readTable';

const STRAVA =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Filename';
const DATED = ['- Lipella 14 July 2019', '- Colodri 3 May 2020', '- Tridentina 5 August 2021'];

/** What is made of the last of these lines. */
async function verdictOf(...lines: string[]): Promise<Verdict | undefined> {
  const table = tableOfText(lines.join('\n'), 'a.csv');
  const { climbs } = await readTable(table, { routes: bundledRoutes });

  return climbs.at(-1)?.verdict;
}

describe('an activity', () => {
  it.each<[string, string, string, Partial<Verdict>]>([
    ['Adrenalin pur!', 'Mountainbikefahrt', '', { reason: 'other_sport' }],
    ['Schöne Aussicht heute', 'Wanderung', '', { reason: 'no_ferrata' }],
    ['Sentiero della memoria', 'Escursione', '', { doubt: 'if_ferrata' }],
    ['Che fatica!', 'Escursione', '', { doubt: 'which' }],
    ['Speedy one before dinner', 'Hike', '', { doubt: 'if_ferrata' }],
    ['Mürren to Gimmelwald', 'Hike', '', { doubt: 'if_ferrata' }],
    ['Outlaw', 'Rock Climb', '6b+ redpoint', { reason: 'other_sport' }],
    ['Colodri zum Frühstück', 'Felsklettern', '', { routeIds: ['it-colodri'] }],
    ['Dolomiten Tag 1: Kleine Cirspitze', 'Hike', '', { routeIds: ['it-piccolo-cir'] }],
    ['Morning Hike', 'Hike', 'Ferrata Colodri mit Lena', { routeId: 'it-colodri' }],
  ])('"%s", as %s %s, is %o', async (name, sport, note, verdict) => {
    const row = `1,"Jul 4, 2021, 7:00:00 AM",${name},${sport},${note},activities/1.gpx`;

    expect(await verdictOf(STRAVA, row)).toMatchObject(verdict);
  });
});

describe('the end of a dated list', () => {
  it.each<[string[], Partial<Verdict>]>([
    [['❌ Tomaselli'], { reason: 'wish' }],
    [['Nächstes Jahr:', '- Tomaselli'], { reason: 'wish' }],
    [['', 'When the knee allows', '- Tomaselli'], { doubt: 'if_finished' }],
    [['', 'Older', '- Tomaselli'], { routeId: 'it-tomaselli' }],
    [['', '2022', '- Tomaselli'], { routeId: 'it-tomaselli' }],
    [['- Tomaselli'], { routeId: 'it-tomaselli' }],
    [['Cima Alta 2022'], { routeId: 'it-cima-alta' }],
    [['14.08.2022 Klettersteig'], { doubt: 'which' }],
  ])('%j is %o', async (lines, verdict) => {
    expect(await verdictOf(...DATED, ...lines)).toMatchObject(verdict);
  });
});

it.each([
  ['Elfer', ['at-elfer-nordwand-klettersteig', 'at-klettersteig-elferkofel']],
  ['Fiamme Gialle', ['it-fiamme-gialle', 'it-fiamme-gialle-alla-croda-granda']],
])('asks which "%s" is meant', async (name, routeIds) => {
  expect(await verdictOf(...DATED, `- ${name}`)).toMatchObject({ doubt: 'which', routeIds });
});

it('knows the passes and valleys that search knows', async () => {
  expect(await verdictOf('Ferrata;Zona', 'Sentiero dei Fiori;Tonale')).toMatchObject({
    routeId: 'it-sentiero-dei-fiori',
  });
});

it('takes any word for a ferrata in a column of types', async () => {
  expect(
    await verdictOf('Nome;Tipo', 'Lipella;ferrata', 'Astaldi;sentiero attrezzato'),
  ).toMatchObject({ routeId: 'it-astaldi' });
});

it('makes an own route of an unknown name only where all else is a ferrata', async () => {
  expect(await verdictOf(...DATED, '- Kinabalu')).toEqual({ is: 'own' });
  expect(await verdictOf(...DATED, '- Skitour Lampsenspitze', '- Kinabalu')).toMatchObject({
    doubt: 'if_ferrata',
  });
});
