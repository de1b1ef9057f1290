import { push } from './push';

it('registers with nobody, and delivers nothing', async () => {
  const request = jest.fn();
  const handler = jest.fn();
  globalThis.fetch = request;

  const stopListening = push.onMessage(handler);
  await push.register('ada');
  stopListening();

  expect(request).not.toHaveBeenCalled();
  expect(handler).not.toHaveBeenCalled();
});
