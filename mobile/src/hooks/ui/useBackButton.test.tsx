import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from './useBackButton';

it('leaves the back button with what opened last, when something behind it is redrawn', () => {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    const press = listener as () => unknown;
    listeners.add(press);

    return { remove: () => listeners.delete(press) };
  });

  const closed: string[] = [];
  const useClosing = (name: string): void => useBackButton(() => closed.push(name));
  const pressBack = (): unknown => [...listeners].at(-1)?.();

  const card = renderHook(useClosing, { initialProps: 'card' });
  const dialog = renderHook(useClosing, { initialProps: 'dialog' });
  card.rerender('redrawn card');

  pressBack();
  dialog.unmount();
  pressBack();

  expect(closed).toEqual(['dialog', 'redrawn card']);
});
