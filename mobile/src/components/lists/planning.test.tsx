import { groupApi } from '@cengia/core/groups';
import { type List, listItemApi, listItemId } from '@cengia/core/lists';
import { syncApi } from '@cengia/core/sync';
import { dragDown } from '@test/native/finger';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { BENINI, TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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

const INVITE = {
  groupId: '5b0e4c0e-7a55-4a0b-9d57-0c2f6f1f9a11',
  name: 'Sunday club',
  ownerName: 'Bea',
  memberCount: 49,
  standing: 'open',
} as const;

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
    .reply(groupApi.invite, INVITE)
    .refuse(groupApi.join, 409, 'group_full', 'Group full');
  await launchApp('/group/join/c0ffee', { member: ADA, api });

  expect(await screen.findByText('49 members')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Join group' }));

  expect(await screen.findByText('Group full')).toBeOnTheScreen();
});

it('tells a member who was removed that the same link does not let them in', async () => {
  const api = new FakeApi().reply(groupApi.invite, { ...INVITE, standing: 'removed' });
  await launchApp('/group/join/c0ffee', { member: ADA, api });

  expect(await screen.findByText('You were removed from this group')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join group' })).toBeNull();
});

it.each([
  ["a list's note", '/list/:id/edit', 'Note'],
  ["a route's note", `/list/:id/note/${BENINI.id}`, 'Note'],
  ["a group's name", '/group/:id/rename', 'Group name'],
])('keeps %s when a sync deletes the group as it is typed', async (_form, path, label) => {
  const [id, typed] = [INVITE.groupId, 'Meet at six'];
  const item = { listId: id, routeId: BENINI.id, note: null, position: 0 };
  const group = { ...SUMMER, id, inviteCode: 'c0ffee', memberCount: 1 };
  const items = [
    { seq: 1, type: 'group', id, record: group },
    { seq: 2, type: 'list', id, record: { ...SUMMER, id, groupId: id } },
    { seq: 3, type: 'listItem', id: listItemId(item), record: item },
  ];
  const api = new FakeApi().reply(syncApi.pull, { items, next: null, epoch: 0 });
  const { session } = await launchApp(path.replace(':id', id), { member: ADA, api });
  fireEvent.changeText(await screen.findByLabelText(new RegExp(label, 'i')), typed);

  const gone = items.map((each) => ({ ...each, seq: each.seq + items.length, record: null }));
  api.reply(syncApi.pull, { items: gone, next: null, epoch: 0 });
  await act(() => session.account?.sync.now());
  expect(await session.account?.store.read((draft) => draft.get('list', id))).toBeFalsy();

  // The fake server knows of no such list either.
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(await screen.findByText('1 change was not sent'));
  expect(await screen.findByText(typed)).toBeOnTheScreen();
});
