import { groupApi } from '@cengia/core/groups';
import { type List, listItemApi, listItemId } from '@cengia/core/lists';
import { syncApi } from '@cengia/core/sync';
import { dragDown } from '@test/native/finger';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { BENINI, TRIDENTINA } from '@test/support/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const SUMMER: List = {
  id: 'summer',
  ownerId: ADA.id,
  groupId: null,
  name: 'Summer',
  note: null,
  shared: false,
  position: 0,
  createdAt: ADA.createdAt,
};

function apiWithList(): FakeApi {
  const items = [TRIDENTINA, BENINI].map(({ id: routeId }, position) => {
    const record = { listId: SUMMER.id, routeId, note: null, position };

    return { seq: position + 2, type: 'listItem', id: listItemId(record), record };
  });

  return new FakeApi().reply(syncApi.pull, {
    items: [{ seq: 1, type: 'list', id: SUMMER.id, record: SUMMER }, ...items],
    next: null,
    epoch: 0,
  });
}

it('reorders routes by dragging a handle', async () => {
  const api = apiWithList();
  await launchApp(`/list/${SUMMER.id}/order`, { member: ADA, api });
  await screen.findByText(BENINI.name);

  await dragDown(screen.getAllByTestId('drag-handle')[0], 1);
  await screen.findByRole('button', { name: `Move up: ${BENINI.name}`, disabled: true });
  fireEvent.press(screen.getByRole('button', { name: 'Save order' }));

  await waitFor(() =>
    expect(api.sentTo(listItemApi.reorder)).toEqual([{ routeIds: [BENINI.id, TRIDENTINA.id] }]),
  );
});

it('reorders routes without dragging', async () => {
  const api = apiWithList();
  await launchApp(`/list/${SUMMER.id}`, { member: ADA, api });

  fireEvent.press(await screen.findByRole('button', { name: `More: ${BENINI.name}` }));
  fireEvent.press(await screen.findByText('Reorder routes'));
  fireEvent.press(await screen.findByRole('button', { name: `Move up: ${BENINI.name}` }));
  fireEvent.press(screen.getByRole('button', { name: 'Save order' }));

  await waitFor(() =>
    expect(api.sentTo(listItemApi.reorder)).toEqual([{ routeIds: [BENINI.id, TRIDENTINA.id] }]),
  );
});

it('says "Group full" when the last place goes just before the join', async () => {
  const api = new FakeApi()
    .reply(groupApi.invite, {
      groupId: '5b0e4c0e-7a55-4a0b-9d57-0c2f6f1f9a11',
      name: 'Sunday club',
      ownerName: 'Bea',
      memberCount: 49,
      standing: 'open',
    })
    .refuse(groupApi.join, 409, 'group_full', 'Group full');
  await launchApp('/group/join/c0ffee', { member: ADA, api });

  expect(await screen.findByText('49 members')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Join group' }));

  expect(await screen.findByText('Group full')).toBeOnTheScreen();
});
