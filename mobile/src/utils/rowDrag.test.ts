import { expect, it } from 'vitest';

import { RowDrag } from './rowDrag';

const HEIGHTS = { a: 60, tall: 100, c: 60, d: 60 };
const ORDER = Object.keys(HEIGHTS);

function holding(id: string, { windowHeight = 1000, scrolled = 0 } = {}): RowDrag {
  const drag = new RowDrag();

  for (const [row, height] of Object.entries(HEIGHTS)) drag.measureRow(row, height);
  drag.measureFrame({ headerHeight: 50, windowHeight, scrolled });
  drag.pickUp(id, ORDER);

  return drag;
}

it.each([
  { id: 'a', pulled: 49, shifts: [49, 0, 0, 0], to: 0 },
  { id: 'a', pulled: 51, shifts: [51, -60, 0, 0], to: 1 },
  { id: 'a', pulled: 900, shifts: [220, -60, -60, -60], to: 3 },
  { id: 'tall', pulled: 31, shifts: [0, 31, -100, 0], to: 2 },
  { id: 'd', pulled: -31, shifts: [0, 0, 60, -31], to: 2 },
  { id: 'c', pulled: -900, shifts: [60, 60, -160, 0], to: 0 },
])('lands row $id at $to when it is pulled by $pulled', ({ id, pulled, shifts, to }) => {
  const drag = holding(id);
  drag.pull(id, pulled);

  expect(drag.arrangement.getState()).toEqual({ heldId: id, to, shifts, scrollTo: null });
  expect(drag.drop(id)).toBe(to);
  expect(drag.arrangement.getState()).toBeNull();
});

it('scrolls down at the bottom edge, and keeps the row under the finger', () => {
  const drag = holding('a', { windowHeight: 200 });

  drag.pull('a', 82);
  expect(drag.arrangement.getState()).toMatchObject({ to: 1, scrollTo: 10 });

  drag.measureFrame({ scrolled: 50 });
  expect(drag.arrangement.getState()).toMatchObject({ shifts: [132, -60, -60, 0], scrollTo: 60 });
});

it('scrolls up at the top edge, but not past the top', () => {
  const drag = holding('c', { windowHeight: 200, scrolled: 100 });

  drag.pull('c', -900);
  expect(drag.arrangement.getState()?.scrollTo).toBe(84);

  drag.measureFrame({ scrolled: 0 });
  expect(drag.arrangement.getState()?.scrollTo).toBeNull();
});

it.each([0, 5, -10])(
  'does not scroll for a row at the bottom edge that is pulled by %i',
  (pulled) => {
    const drag = holding('tall', { windowHeight: 200 });
    drag.pull('tall', pulled);

    expect(drag.arrangement.getState()).toMatchObject({ to: 1, scrollTo: null });
  },
);

it('ignores a second finger', () => {
  const drag = holding('a');

  drag.pickUp('d', ORDER);
  drag.pull('d', -200);

  expect(drag.drop('d')).toBeNull();
  expect(drag.arrangement.getState()).toMatchObject({ heldId: 'a', shifts: [0, 0, 0, 0] });
});
