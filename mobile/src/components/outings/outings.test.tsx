import { newOutingSchema, type Outing } from '@cengia/core/outings';
import { syncApi } from '@cengia/core/sync';
import { FakeApi } from '@test/screens/fakeApi';
import { fakeServices } from '@test/screens/fakeServices';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const OUTING: Outing = {
  ...newOutingSchema.parse({
    id: '5b0e4c0e-7a55-4a0b-9d57-0c2f6f1f9a11',
    routeIds: [TRIDENTINA.id],
    date: '2037-07-18',
    plan: { start: 7 * 60 },
  }),
  organiserId: ADA.id,
  cancelled: false,
  inviteCode: 'c0ffee',
  people: [],
  goingCount: 0,
  createdAt: ADA.createdAt,
};

async function press(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('logs a past outing with its day and its people, once', async () => {
  const member = { id: 'bea', displayName: 'Bea', avatarUrl: null };
  const record = {
    ...OUTING,
    date: '2025-07-19',
    people: [{ member, answer: 'going', note: null }],
  };
  const items = [{ seq: 1, type: 'outing', id: OUTING.id, record }];
  const api = new FakeApi().reply(syncApi.pull, { items, next: null, epoch: 0 });
  await launchApp(`/outing/${OUTING.id}`, { member: ADA, api });

  await press('Check in');
  expect(await screen.findByRole('checkbox', { name: 'Bea' })).toBeChecked();
  await press('Save check-in');

  expect(await screen.findByText('In your logbook')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

it('shares the day as a file and as a message, whose times follow a change of plan', async () => {
  const { share } = fakeServices('');
  const items = [{ seq: 1, type: 'outing', id: OUTING.id, record: OUTING }];
  const api = new FakeApi().reply(syncApi.pull, { items, next: null, epoch: 0 });
  const app = await launchApp(`/outing/${OUTING.id}`, { member: ADA, api, services: { share } });

  await press('Calendar');
  expect(share.file).toHaveBeenCalledWith(
    expect.objectContaining({ text: expect.stringContaining('DTSTART:20370718T050000Z') }),
  );

  await press('Tell someone');
  const { value: backBy } = (await screen.findByLabelText('Back by')).props;
  await press('Confirm times and share');
  await waitFor(() =>
    expect(share.text).toHaveBeenCalledWith(expect.stringContaining(`back by ${backBy}`)),
  );

  const changes = { plan: { ...OUTING.plan, start: 9 * 60 } };
  await act(async () =>
    app.session.account?.write({ kind: 'editOuting', payload: { id: OUTING.id, changes } }),
  );
  await screen.findByText('09:00');
  await press('Tell someone');

  expect(
    await screen.findByText(new RegExp(`^Last confirmed: back by ${backBy}`)),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Back by')).not.toHaveDisplayValue(backBy);

  await press('Close');
  const payload = { id: OUTING.id, changes: { date: '2037-07-19' } };
  await act(async () => app.session.account?.write({ kind: 'editOuting', payload }));

  expect(await screen.findByText(/^You told home to call 112 at .+ Saturday/)).toBeOnTheScreen();
});
