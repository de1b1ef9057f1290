import { favouriteApi } from '@cengia/core/favourites';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

it('tells of a refused write over a route, and only once on a tab that has its own banner', async () => {
  const api = new FakeApi().refuse(favouriteApi.add, 404, 'not_found', 'Not found');
  await launchApp(`/route/${TRIDENTINA.id}`, { member: ADA, api });

  fireEvent.press(await screen.findByRole('button', { name: 'Favourite' }));
  expect(await screen.findByText('1 change was not sent')).toBeOnTheScreen();

  act(() => router.dismissTo('/lists'));
  await screen.findByText('Favourites');
  expect(screen.getAllByText('1 change was not sent')).toHaveLength(1);
});
