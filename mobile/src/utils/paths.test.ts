import { expect, it } from 'vitest';

import { areaPath, linePath, loopPath, type Point } from './paths';

const slope: Point[] = [
  [0, 10],
  [1 / 3, 4],
];

it('joins points with straight lines, to three decimals', () => {
  expect(linePath(slope)).toBe('M0,10L0.333,4');
  expect(linePath([])).toBe('');
});

it('closes an area along its floor', () => {
  expect(areaPath(slope, 20)).toBe('M0,10L0.333,4L0.333,20L0,20Z');
});

it('rounds a square into a loop that ends where it began', () => {
  const square: Point[] = [
    [0, 0],
    [6, 0],
    [6, 6],
    [0, 6],
  ];

  expect(loopPath(square)).toBe('M1,1C2,0 4,0 5,1 6,2 6,4 5,5 4,6 2,6 1,5 0,4 0,2 1,1Z');
});
