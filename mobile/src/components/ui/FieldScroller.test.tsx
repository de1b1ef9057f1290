import { fireEvent, render, screen } from '@testing-library/react-native';
import type { RefObject } from 'react';
import { DeviceEventEmitter, type HostInstance, ScrollView, TextInput } from 'react-native';

import { FieldScroller } from './FieldScroller';

const { scrollTo } = jest.mocked(ScrollView.prototype);

/** Opens the keyboard on a field 112 points high, which leaves 300 points of the form in view. */
function typeInFieldAt(top: number): void {
  const field: Partial<HostInstance> = { measureLayout: (_in, found) => found(0, top, 358, 112) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as HostInstance);

  render(<FieldScroller contentClassName="">{null}</FieldScroller>);
  const form = screen.UNSAFE_getByType(ScrollView);

  // Jest's ScrollView does not fill this in.
  (form.props.innerViewRef as RefObject<object>).current = {};

  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide');
  scrollTo.mockClear();
});

it('brings a field at the foot of a form above the keyboard', () => {
  typeInFieldAt(600);

  expect(scrollTo.mock.calls).toEqual([[{ y: 448 }]]);
});

it('leaves a form alone when its field is in view', () => {
  typeInFieldAt(100);

  expect(scrollTo).not.toHaveBeenCalled();
});
