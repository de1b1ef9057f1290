import { expect, it } from 'vitest';

import { shortName } from './shortName';

it.each([
  ['Ferrata delle Bocchette Centrali', 'Bocchette Centrali'],
  ["Ferrata dell'Ideale", 'Ideale'],
  ['Via ferrata de la Cascade', 'Cascade'],
  ['Ferrata De Luca-Innerkofler', 'De Luca-Innerkofler'],
  ['Alpspitz-Ferrata', 'Alpspitz-Ferrata'],
  ['Ferrata', 'Ferrata'],
])('%s is %s for short', (name, short) => {
  expect(shortName(name)).toBe(short);
});
