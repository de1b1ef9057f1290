import '@/src/lib/i18n';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { NativeModules, Platform } from 'react-native';

import { DayPicker } from './DayPicker';

// The library's own JavaScript runs, over a native side that the tests play.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn(async () => true) };
}

const dialog = NativeModules.RNCDatePicker;
const onPick = jest.fn();
const onClose = jest.fn();

const LATE_ON_THE_THIRD = new Date(2026, 6, 3, 23, 45).getTime();
const LIMITS = {
  minimumDate: new Date(2026, 6, 1, 12).getTime(),
  maximumDate: new Date(2026, 6, 9, 12).getTime(),
};

function picker(): ReactElement {
  return (
    <DayPicker
      label="Date"
      value="2026-07-05"
      earliest="2026-07-01"
      latest="2026-07-09"
      onPick={(day) => onPick(day)}
      onClose={() => onClose()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  it('gives the tapped day on the phone’s own clock, and stays in the page', () => {
    render(picker());
    const calendar = screen.getByLabelText('Date');

    fireEvent(calendar, 'change', { nativeEvent: { timestamp: LATE_ON_THE_THIRD } });

    expect(calendar.props).toMatchObject(LIMITS);
    expect(onPick.mock.calls).toEqual([['2026-07-03']]);
    expect(onClose).not.toHaveBeenCalled();
  });
} else {
  it('gives the confirmed day on the phone’s own clock, and closes', async () => {
    dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: LATE_ON_THE_THIRD });
    render(picker());

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    expect(dialog.open.mock.calls).toMatchObject([[LIMITS]]);
    expect(onPick.mock.calls).toEqual([['2026-07-03']]);
  });

  it.each([
    ['is cancelled', () => Promise.resolve({ action: 'dismissedAction' })],
    ['cannot open', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('keeps the day when the dialog %s', async (_what, answer) => {
    dialog.open.mockImplementation(answer);
    render(picker());

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    expect(onPick).not.toHaveBeenCalled();
  });

  it('leaves the open dialog alone while the form redraws, and takes it away with the form', () => {
    dialog.open.mockReturnValue(new Promise(jest.fn()));
    render(picker());

    screen.rerender(picker());
    expect(dialog.open).toHaveBeenCalledTimes(1);

    screen.unmount();
    expect(dialog.dismiss).toHaveBeenCalledTimes(1);
  });
}
