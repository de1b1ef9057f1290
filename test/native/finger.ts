import { setTimeout as sleep } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ReactTestInstance } from 'react-test-renderer';

const ROW = { x: 0, y: 0, width: 358, height: 60 };

async function frames(count: number): Promise<void> {
  for (let frame = 0; frame < count; frame++) await sleep(17);
}

/** Lays everything out as rows, and plays a finger that takes a handle down by some of them. */
export async function dragDown(handle: ReactTestInstance | undefined, rows: number): Promise<void> {
  for (const view of screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')) {
    view.props.onLayout?.({ nativeEvent: { layout: ROW }, persist: () => undefined });
  }
  await frames(20);

  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast((around) => around.findAll((view) => view === handle).length > 0);

  async function touch(phase: 'Down' | 'Move' | 'Up', y: number): Promise<void> {
    const event = { allTouches: [{ x: 0, y, absoluteX: 0, absoluteY: y }] };
    const recogniser = { activate: jest.fn(), fail: jest.fn(), end: jest.fn() };

    detector?.props.gesture.handlers[`onTouches${phase}`](event, recogniser);
    await frames(10);
  }

  const distance = (rows + 0.25) * ROW.height;

  await touch('Down', 0);
  await touch('Move', distance);
  await touch('Up', distance);
}
