import { reportApi } from '@cengia/core/reports';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { aCheckIn, TRIDENTINA } from '@test/support/factories';
import { aTip } from '@test/support/posts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

it('keeps the words of a review that lacks its stars, and then sends both', async () => {
  const api = new FakeApi();
  const text = 'Steep, long and worth it';
  await launchApp(`/route/${TRIDENTINA.id}/review`, { member: ADA, api });

  fireEvent.changeText(await screen.findByLabelText('Your review'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Post review' }));
  expect(await screen.findByText('Choose from 1 to 5 stars')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: '5 stars' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Post review', busy: false }));

  await waitFor(() =>
    expect(api.sentTo(reviewApi.create)).toMatchObject([
      { routeId: TRIDENTINA.id, rating: 5, text },
    ]),
  );
});

it("reports another member's tip for the chosen reason", async () => {
  const author = { id: 'bea', displayName: 'Bea', avatarUrl: null };
  const tip = { ...aTip(), author, userId: author.id, createdAt: ADA.createdAt };
  const items = [{ ...tip, status: 'visible' as const }];
  const api = new FakeApi().reply(tipApi.ofRoute, { items, next: null });
  await launchApp(`/route/${TRIDENTINA.id}`, { member: ADA, api });

  fireEvent.press(await screen.findByRole('tab', { name: 'Tips' }));
  fireEvent.press(await screen.findByLabelText('Report or block Bea'));
  fireEvent.press(await screen.findByText('False or dangerous'));
  fireEvent.press(screen.getByText('Report'));

  await waitFor(() =>
    expect(api.sentTo(reportApi.create)).toMatchObject([
      { targetType: 'tip', targetId: tip.id, reason: 'dangerous' },
    ]),
  );
});

it("starts a review from the stars of the member's check-in", async () => {
  const { session } = await launchApp('/blocked', { member: ADA });
  await screen.findByText('You have blocked no one');

  const payload = aCheckIn({ rating: 4 });
  await act(() => session.account?.write({ kind: 'createCheckIn', payload }));
  act(() => router.push(`/route/${TRIDENTINA.id}/review`));

  expect(await screen.findByRole('radio', { name: '4 stars' })).toBeChecked();
});
