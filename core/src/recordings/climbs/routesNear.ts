import { append } from '../../collections';
import type { Spot } from '../../distance';
import { oncePer } from '../../memo';
import type { Route } from '../../routes';
import { cableOf } from './cable';

/** About 300 m by 200 m in the Alps. */
const CELL_DEGREES = 0.003;
const CELLS_A_ROW = Math.round(360 / CELL_DEGREES);

const AROUND = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_A_ROW + column));

function cellOf({ lat, lng }: Spot): number {
  return Math.floor(lat / CELL_DEGREES) * CELLS_A_ROW + Math.floor(lng / CELL_DEGREES);
}

const routesByCell = oncePer((routes: readonly Route[]) => {
  const cells = new Map<number, Route[]>();

  for (const route of routes) {
    const own = [route, cableOf(route)?.exit ?? route].map(cellOf);

    for (const cell of new Set(own.flatMap((centre) => AROUND.map((step) => centre + step)))) {
      append(cells, cell, route);
    }
  }

  return cells;
});

/** The few routes that a way comes near an end of, which are all that need a closer look. */
export function routesNear(way: readonly Spot[], routes: readonly Route[]): Route[] {
  const cells = routesByCell(routes);

  return [...new Set([...new Set(way.map(cellOf))].flatMap((cell) => cells.get(cell) ?? []))];
}
