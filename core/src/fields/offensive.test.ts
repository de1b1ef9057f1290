import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { checkInFormSchema } from '../checkins';
import { groupFormSchema } from '../groups';
import { listFormSchema } from '../lists';
import { displayNameSchema, firstDisplayName } from '../members';
import { newReportSchema } from '../reports';
import { reviewFormSchema } from '../reviews';
import { tipFormSchema } from '../tips';
import { offensiveWordIn } from './offensive';

it.each([
  ['Slow FAGGOTS ahead!', 'FAGGOTS'],
  ['Pieno di terroni, come sempre', 'terroni'],
  ['Nichts für Schwuchteln.', 'Schwuchteln'],
  ['xx_kanake_xx', 'kanake'],
])('finds the slur in %j', (typed, word) => {
  expect(offensiveWordIn(typed)).toBe(word);
});

it.each([
  'Strap on your helmet: a hardcore, kinky cable, tied up at a chink in the dyke. Slopers suck.',
  'Dal Pian della Mussa alla Sega di Ala: rocce nude, muschi, da tirare e montare senza bagnarsi.',
  'Col bimbo al Lago della Vacca, da via XX Settembre con la XXX Ottobre. Pesce al Regina Elena.',
  'Große Zinne: dick vereist, lustig, die Schrauben wogen schwer. Welcher Fels, nackt, mit Vögeln!',
  'Croda Negra, Sasso Negro, Sex Rouge, Monte Cornuto, Cima di Bonze, Pisciadù, Scunthorpe, Assisi',
  'Dick, Fanny, Mona, Pippa, Quim und Cesare Negri',
])('lets %j pass', (typed) => {
  expect(offensiveWordIn(typed)).toBeUndefined();
});

it('lets every word of the catalogue pass', () => {
  const tripped = bundledRoutes.map((route) => offensiveWordIn(JSON.stringify(route)));

  expect(tripped.filter(Boolean)).toEqual([]);
});

it.each([
  ["a member's name", displayNameSchema, false],
  ['a review', reviewFormSchema.shape.text, false],
  ['a tip', tipFormSchema.shape.text, false],
  ["a group's name", groupFormSchema.shape.name, false],
  ["a list's name", listFormSchema.shape.name, false],
  ["a list's note", listFormSchema.shape.note, true],
  ["a check-in's note", checkInFormSchema.shape.note, true],
  ['a report that quotes it', newReportSchema.shape.reason, true],
])('judges a slur in %s, even with an unseen mark inside it', (_where, schema, passes) => {
  expect(schema.safeParse('Via i ter\u200Broni').success).toBe(passes);
});

it('does not take a slur from Google as a first name', () => {
  expect(firstDisplayName('Frocio 99')).toBe('Climber');
});
