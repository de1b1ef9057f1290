import type { Route } from '@cengia/core/routes';
import { randomInt, randomLcg } from 'd3-random';

import type { ProposedRow } from '../../dev/import/propose';

const GENERIC_START =
  /^(?:via ferrata|ferr?ata|sentiero attrezzato|klettersteig) (?:(?:de\w{0,3}|di|du)(?: la | l'|'| ))?/i;
const GENERIC_END = /[- ]Klettersteig/;

const MONTHS = [
  'gen',
  'Feb',
  'März',
  'aprile',
  'May',
  'Juni',
  'lug',
  'August',
  'set',
  'Okt',
  'nov',
  'Dec',
];

/** A table of the catalogue's routes as people might write them, with what each row means. */
export function degradedLogbook(
  routes: readonly Route[],
  rowCount: number,
  seed = 1,
): { text: string; expected: ProposedRow[] } {
  const random = randomLcg(seed);
  const below = (limit: number): number => randomInt.source(random)(limit)();
  const oneOf = <Item>(items: readonly Item[]): Item => items[below(items.length)] as Item;

  function withSlip(name: string): string {
    const [word = ''] = name.split(/[^\p{L}]/u).sort((a, b) => b.length - a.length);
    const at = 1 + below(Math.max(1, word.length - 2));
    const [head, letter, next, tail] = [
      word.slice(0, at),
      word.charAt(at),
      word.charAt(at + 1),
      word.slice(at + 2),
    ];
    const slips = [next, letter + letter + next, next + letter, oneOf([...'aeinrst']) + next];

    return name.replace(word, head + oneOf(slips) + tail);
  }

  const ways: [chance: number, change: (name: string) => string][] = [
    [0.6, (name) => name.replace(GENERIC_START, '').replace(GENERIC_END, '')],
    [0.15, withSlip],
    [
      0.2,
      (name) =>
        /ferr?ata|steig/i.test(name)
          ? name
          : oneOf([`VF ${name}`, `${name} KS`, `${name} via ferrata`]),
    ],
    [
      0.3,
      (name) =>
        name.replace(/ä/g, 'ae').replace(/ö/g, 'oe').replace(/ü/g, 'ue').replace(/ß/g, 'ss'),
    ],
    [0.3, (name) => name.normalize('NFD').replace(/\p{M}/gu, '').replace(/[-']/g, ' ')],
    [
      0.1,
      (name) =>
        name + oneOf([' (bis)', ', bellissima', ' - im Nebel', ' with Tom', ' con Anna', '!!']),
    ],
    [0.2, (name) => oneOf([name.toLowerCase(), name.toUpperCase()])],
  ];

  const rows = Array.from({ length: rowCount }, (_none, at) => {
    const route = oneOf(routes);
    const written = ways.reduce(
      (name, [chance, change]) => (random() < chance ? change(name) : name),
      route.name,
    );
    const place = oneOf([route.massif, route.municipality, route.region, null]) ?? '';

    const [year, month, day] = [2000 + below(25), 1 + below(12), 1 + below(28)];
    const date = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
    const spelt = oneOf([
      date,
      `${day}/${month}/${year}`,
      `${day}.${month}.${date.slice(2, 4)}`,
      `${day} ${MONTHS[month - 1]} ${year}`,
    ]);

    return {
      line: [spelt, written, place, 'Anna, Luca', 'bella giornata'].join(';'),
      row: String(at + 2),
      result: route.id,
      date,
    };
  });

  return {
    text: ['Data;Ferrata;Zona;Con chi;Note', ...rows.map(({ line }) => line)].join('\n'),
    expected: rows.map(({ line, ...expected }) => expected),
  };
}
