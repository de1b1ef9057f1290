import { launchApp } from '@test/screens/launchApp';
import { ROUTE_COUNT } from '@test/support/catalogue';
import { TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useFinder } from '@/src/store/finder';
import { showOnMap } from '@/src/utils/showOnMap';

const ALWAYS_CLOSED = 'it-50-del-clap';

beforeEach(() => useFinder.setState(useFinder.getInitialState()));

it('shows only the routes of a list, with their closures, until its chip is cleared', async () => {
  await launchApp(`/route/${TRIDENTINA.id}`);
  await screen.findByRole('button', { name: 'Check in' });

  act(() => showOnMap({ title: 'Summer', routeIds: [ALWAYS_CLOSED] }));
  const map = await screen.findByTestId('map');
  expect(map.props.markers.features).toMatchObject([{ properties: { closed: true, grade: 4 } }]);

  fireEvent(map, 'choose', [ALWAYS_CLOSED]);
  expect(await screen.findByText(/^Closed · checked/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Summer' }));
  expect(screen.getByTestId('map').props.markers.features).toHaveLength(ROUTE_COUNT);
});

it('opens the list when the map fails, and searches there', async () => {
  await launchApp('/');

  fireEvent(await screen.findByTestId('map'), 'unavailable', 'offline');
  expect(await screen.findByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText('Each route’s page still has its map')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search routes'), 'pisciadu');
  expect(await screen.findByText(TRIDENTINA.name)).toBeOnTheScreen();
});

it('leaves the map as it is while a search is typed over it', async () => {
  await launchApp('/');
  const map = await screen.findByTestId('map');
  const { bounds, markers } = map.props;

  fireEvent.changeText(screen.getByLabelText('Search routes'), 'pisciadu');
  await screen.findByText(TRIDENTINA.name);

  expect(map.props.bounds).toBe(bounds);
  expect(map.props.markers).toBe(markers);
});
