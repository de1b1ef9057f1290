import type { Notice } from '@cengia/core/inbox';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { screen, waitFor } from '@testing-library/react-native';

function likeBy(actorName: string): Notice {
  const news = { kind: 'photo_liked', photoId: 'photo', routeId: TRIDENTINA.id } as const;

  return { id: actorName, news, actorName, read: false, createdAt: ADA.createdAt };
}

it("registers the member, and shows their messages but not an earlier member's", async () => {
  const push = {
    register: jest.fn().mockRejectedValue(new Error('No signal')),
    onMessage: jest.fn(),
  };
  await launchApp('/inbox', { member: ADA, services: { push } });
  await waitFor(() => expect(push.register).toHaveBeenCalledWith(ADA.id));

  const [deliver] = push.onMessage.mock.lastCall;
  deliver({ to: 'someone-else', notice: likeBy('Cleo') });
  deliver({ to: ADA.id, notice: likeBy('Bea') });

  expect(await screen.findByText(/^Bea likes your photo/)).toBeOnTheScreen();
  expect(screen.queryByText(/Cleo/)).toBeNull();
});
