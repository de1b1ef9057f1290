import { routeApi } from '@cengia/core/routes';
import { FakeApi } from '@test/screens/fakeApi';
import { launchApp } from '@test/screens/launchApp';
import { fireEvent, screen } from '@testing-library/react-native';

it('says that a linked route is not found only once the server has said so', async () => {
  const api = new FakeApi().refuse(routeApi.changed, 500, 'internal', 'It broke');
  await launchApp('/route/it-new-today', { api });

  const retry = await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('Not found')).toBeNull();

  api.reply(routeApi.changed, { items: [], next: null });
  fireEvent.press(retry);
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
