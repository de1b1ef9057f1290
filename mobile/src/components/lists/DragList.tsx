import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { RowDrag } from '@/src/utils/rowDrag';

import { DragHandle } from './DragHandle';
import { DragSlot } from './DragSlot';

interface Props<Row> {
  /** Scrolls with the rows, above them. */
  header: ReactNode;
  rows: Row[];
  renderRow: (row: Row, index: number, handle: ReactNode) => ReactNode;
  onMove: (row: Row, to: number) => void;
}

/** Rows that are put in order by their handles. It scrolls when one is held at an edge. */
export function DragList<Row extends { id: string }>({
  header,
  rows: latest,
  renderRow,
  onMove,
}: Props<Row>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [drag] = useState(() => new RowDrag());

  // A sync must not move the rows, or take one away, while one is held.
  const [atPickUp, setAtPickUp] = useState<Row[]>();
  const rows = atPickUp ?? latest;
  const order = rows.map(({ id }) => id);

  useEffect(() => {
    let frame: number | null = null;

    function followHeldRow(): void {
      const y = drag.arrangement.getState()?.scrollTo ?? null;
      frame = null;
      if (y !== null) scroller.current?.scrollTo({ y, animated: false });
    }

    // Each step comes back as a scroll event, which asks for the next.
    return drag.arrangement.subscribe(() => {
      frame ??= requestAnimationFrame(followHeldRow);
    });
  }, [drag]);

  function pickUp(row: Row): void {
    setAtPickUp(rows);
    drag.pickUp(row.id, order);
  }

  function drop(row: Row, from: number): void {
    const to = drag.drop(row.id) ?? from;
    setAtPickUp(undefined);
    if (to !== from) onMove(row, to);
  }

  return (
    <ScrollView
      ref={scroller}
      contentContainerClassName="px-4 pb-4"
      scrollEventThrottle={1}
      onLayout={({ nativeEvent }) => drag.measureFrame({ windowHeight: nativeEvent.layout.height })}
      onScroll={({ nativeEvent }) => drag.measureFrame({ scrolled: nativeEvent.contentOffset.y })}
    >
      <View
        className="pb-3"
        onLayout={({ nativeEvent }) =>
          drag.measureFrame({ headerHeight: nativeEvent.layout.height })
        }
      >
        {header}
      </View>

      {rows.map((row, index) => (
        <DragSlot key={row.id} drag={drag} id={row.id} index={index}>
          {renderRow(
            row,
            index,
            <DragHandle
              onPickUp={() => pickUp(row)}
              onPull={(pulled) => drag.pull(row.id, pulled)}
              onDrop={() => drop(row, index)}
            />,
          )}
        </DragSlot>
      ))}
    </ScrollView>
  );
}
