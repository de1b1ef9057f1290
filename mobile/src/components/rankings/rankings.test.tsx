import { type Ranking, rankingApi, type RankingEntry } from '@cengia/core/rankings';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { BENINI, TRIDENTINA } from '@test/support/factories';
import { fireEvent, screen } from '@testing-library/react-native';

const WEEK = { period: 'week', periodKey: '2026-W28' } as const;

function place(position: number, { id, name }: typeof BENINI, score: number): RankingEntry {
  return { ...WEEK, subjectType: 'route', subjectId: id, name, avatarUrl: null, position, score };
}

const RANKING: Ranking = {
  ...WEEK,
  firstDay: '2026-07-06',
  lastDay: '2026-07-12',
  ended: false,
  items: [place(1, TRIDENTINA, 24), place(2, BENINI, 19)],
  next: null,
  blockedCount: 0,
  own: null,
};

it('says when the rankings do not load, and shows them after a retry', async () => {
  const api = new FakeApi().refuse(rankingApi.list, 500, 'server_error', 'Something went wrong');
  await launchApp('/rankings', { member: ADA, api });
  const retry = await screen.findByRole('button', { name: 'Retry' });

  api.reply(rankingApi.list, RANKING);
  fireEvent.press(retry);

  expect(await screen.findByText(TRIDENTINA.name)).toBeOnTheScreen();
  expect(screen.getByText('Most climbed')).toBeOnTheScreen();
});

it('does not call a week quiet when its only scorer is blocked', async () => {
  const blocked = { ...RANKING, ended: true, items: [], blockedCount: 1 };
  await launchApp('/rankings', { member: ADA, api: new FakeApi().reply(rankingApi.list, blocked) });

  expect(await screen.findByText(/members you have blocked/)).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing was logged/)).not.toBeOnTheScreen();
});

it('celebrates a first climb until the card is tapped', async () => {
  await launchApp(`/route/${TRIDENTINA.id}/check-in`, { member: ADA });

  fireEvent.press(await screen.findByRole('button', { name: 'Save check-in' }));
  fireEvent.press(await screen.findByText('New badge'));

  expect(screen.queryByText('New badge')).not.toBeOnTheScreen();
});

it('does not find the profile of a member who is gone', async () => {
  await launchApp('/member/nobody');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
