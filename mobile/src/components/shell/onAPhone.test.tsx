import { applyStyles } from '@test/screens/applyStyles';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { AccessibilityInfo, DeviceEventEmitter, View } from 'react-native';

import { showToast } from '@/src/store/toasts';
import { palettes } from '@/src/theme/tokens';

import { Toaster } from './Toaster';

const FORM = `/route/${TRIDENTINA.id}/check-in`;

beforeEach(applyStyles);

it('draws a button from its classes: by day, by night and under a thumb', async () => {
  await launchApp(FORM, { member: ADA });
  const save = await screen.findByRole('button', { name: 'Save check-in' });
  expect(save).toHaveStyle({ backgroundColor: palettes.light.pine.toLowerCase(), minHeight: 48 });

  act(() => colorScheme.set('dark'));
  expect(save).toHaveStyle({ backgroundColor: palettes.dark.pine.toLowerCase() });

  fireEvent(save, 'pressIn');
  expect(save).toHaveStyle({ opacity: expect.closeTo(0.7) as number });
});

it('shows a failed save above the keyboard, and lets taps through', async () => {
  await launchApp(FORM, { member: ADA });
  await screen.findByText('Save check-in');
  const layer = screen.UNSAFE_getByType(Toaster).findByType(View);

  fireEvent(layer, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: 844 } },
  });
  for (const event of ['keyboardWillShow', 'keyboardDidShow']) {
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } });
  }
  showToast('Not saved', 'error');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(layer.props.style).toMatchObject({ paddingBottom: 300, pointerEvents: 'none' });
});

it('keeps a screen reader within a sheet until it is closed', async () => {
  await launchApp(`/route/${TRIDENTINA.id}`);

  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));
  const title = await screen.findByRole('heading', { name: 'Sign in to log this climb' });
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();

  fireEvent(title, 'accessibilityEscape');
  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

it("reads out a field's error and a dialog's question", async () => {
  const announce = jest.mocked(AccessibilityInfo).announceForAccessibility;
  await launchApp(FORM, { member: ADA });

  fireEvent.press(await screen.findByText('Add a private note'));
  fireEvent.changeText(screen.getByLabelText('Private note'), 'a'.repeat(501));
  fireEvent.press(screen.getByRole('button', { name: 'Save check-in' }));
  await waitFor(() => expect(announce).toHaveBeenLastCalledWith('Use at most 500 characters'));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await screen.findByRole('button', { name: 'Keep editing' });
  expect(announce).toHaveBeenLastCalledWith('Discard your changes?');
  expect(screen.queryByRole('button', { name: 'Save check-in' })).toBeNull();
});
