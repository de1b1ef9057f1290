import { launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { fireEvent, screen } from '@testing-library/react-native';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}`;
const SCALE = /^North is up/;

async function openMap(path: string): Promise<ReturnType<typeof screen.getByTestId>> {
  await launchApp(path);
  fireEvent(await screen.findByLabelText('Map of the route'), 'layout', {
    nativeEvent: { layout: { width: 356, height: 250 } },
  });

  return screen.getByTestId('map', { includeHiddenElements: true });
}

it("draws a route's card on paper, and keeps its pins when tiles arrive under them", async () => {
  const tiles = await openMap(ROUTE_PAGE);
  expect(screen.getByLabelText(SCALE)).toBeOnTheScreen();

  fireEvent(tiles, 'ready');

  expect(screen.queryByLabelText(SCALE)).toBeNull();
  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

it('keeps the full screen on paper with no tiles, and hands it over if they come late', async () => {
  const tiles = await openMap(`${ROUTE_PAGE}/map`);

  fireEvent(tiles, 'unavailable', 'offline');
  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(screen.queryByText('Map unavailable offline')).toBeNull();

  fireEvent(tiles, 'ready');
  expect(screen.queryByLabelText('Start')).toBeNull();
  expect(tiles.props.pins).toContainEqual(expect.objectContaining({ label: 'Start' }));
});
