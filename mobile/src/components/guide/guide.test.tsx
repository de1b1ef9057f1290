import { conditionApi } from '@cengia/core/conditions';
import { NOTHING_RECORDED, type Route, routeApi } from '@cengia/core/routes';
import { FakeApi } from '@test/screens/fakeApi';
import { launchApp } from '@test/screens/launchApp';
import { TRIDENTINA_FACTS } from '@test/support/catalogue';
import { fireEvent, screen } from '@testing-library/react-native';

function madeUp(id: string, facts: Partial<Route>): Route {
  const own = { id, name: `Ferrata ${id}`, lat: 41, updatedAt: '2025-06-01T08:00:00.000Z' };

  return { ...TRIDENTINA_FACTS, ...NOTHING_RECORDED, ...own, difficulty: 2, ...facts };
}

async function openGuide(facts: Partial<Route>, ...others: Route[]): Promise<void> {
  const items = [madeUp('made-up', facts), ...others];

  await launchApp('/route/made-up', {
    api: new FakeApi().reply(routeApi.changed, { items, next: null }),
  });
  await screen.findByText('The way down');
}

it('offers no guess as a parking or a way down, and says that its day is an estimate', async () => {
  await openGuide({
    dayFrom: { kind: 'nearest_parking', name: 'Quarry', altM: null },
    dayMin: 240,
    estimated: ['dayMin'],
  });

  expect(screen.getByText(/nearest car park on the map, Quarry, which may not/)).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /parking/ })).toBeNull();
  expect(screen.getByText(/^Our sources do not describe the way down/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Parking: not recorded. Add it' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: /^Whole day: ≈ 4h\s00/ }));
  expect(await screen.findByText('Estimated')).toBeOnTheScreen();
});

it("keeps the facts beside a moderator's words, and warns of the day's other ferrata", async () => {
  const closure = { reason: 'Rockfall', checkedOn: '2025-05-01' };

  await openGuide(
    { access: 'Keep left at the chapel.', hut: 'High hut', dayTo: 'Far inn', dayTakes: ['down'] },
    madeUp('down', { difficulty: 5, closure }),
  );

  for (const text of [
    'Keep left at the chapel.',
    /Nearest hut: High hut/,
    /The day ends at Far inn/,
    'The day also takes a K5',
    'The day also takes a closed ferrata',
    'Ferrata down',
    /^Closed · checked/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('does not show conditions that did not load as no reports', async () => {
  const api = new FakeApi().refuse(conditionApi.ofRoute, 400, 'unheard_of', 'Not today');
  await launchApp(`/route/${TRIDENTINA_FACTS.id}`, { api });

  expect(await screen.findByText('This did not load')).toBeOnTheScreen();
  expect(screen.queryByText('No recent reports')).toBeNull();
});
