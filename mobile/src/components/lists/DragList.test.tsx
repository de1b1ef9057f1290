import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DragList } from './DragList';

const rows = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function pullFirstRow(translationY: number): jest.Mock {
  const onMove = jest.fn();

  render(
    <DragList
      header={<Text>Drag</Text>}
      rows={rows}
      renderRow={(_row, _index, handle) => handle}
      onMove={onMove}
    />,
    { wrapper: GestureHandlerRootView },
  );

  for (const handle of screen.getAllByTestId('drag-handle')) {
    fireEvent(handle, 'layout', { nativeEvent: { layout: { height: 60 } } });
  }

  const [first] = screen.UNSAFE_getAllByType(GestureDetector);
  act(() => fireGestureHandler(first?.props.gesture, [{ state: State.ACTIVE }, { translationY }]));

  return onMove;
}

it('moves a row to where its handle is dropped', () => {
  expect(pullFirstRow(100).mock.calls).toEqual([[{ id: 'a' }, 2]]);
});

it('leaves a row that is dropped short of its neighbour', () => {
  expect(pullFirstRow(20)).not.toHaveBeenCalled();
});
