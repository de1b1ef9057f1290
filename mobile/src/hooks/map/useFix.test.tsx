import { native } from '@test/native';
import { moveApp } from '@test/native/app';
import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/src/hooks/runtime/useServices';
import { locator } from '@/src/lib/device/locator';
import type { Services } from '@/src/lib/services';
import { useLatestWhereabouts } from '@/src/store/whereabouts';

import { useFix, useHeading } from './useFix';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

type Seen = ReturnType<typeof useFix> & { heading: ReturnType<typeof useHeading> };

const services = { locator } as Services;

function WithLocator({ children }: { children: ReactNode }): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function after(ms: number, event?: () => void): Promise<void> {
  return act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
    event?.();
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function openScreen(): Promise<ReturnType<typeof renderHook<Seen, unknown>>> {
  const hook = renderHook(() => ({ ...useFix(), heading: useHeading() }), { wrapper: WithLocator });
  await after(0);

  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  useLatestWhereabouts.setState(useLatestWhereabouts.getInitialState());
});

it('says after 20 s that there is no fix yet, and still takes one that comes at 23 s', async () => {
  const { result } = await openScreen();
  expect(result.current).toMatchObject({ status: 'seeking', position: null });

  await after(20_000);
  expect(result.current.status).toBe('noFix');

  await after(3000, () => native.ExpoLocation.fix({ accuracy: 300 }));
  expect(result.current).toMatchObject({ status: 'following', position: { accuracyM: 300 } });

  await after(2000, () => native.ExpoLocation.fix({ accuracy: 6 }));
  await after(0, () => native.ExpoLocation.turn({ trueHeading: 40, accuracy: 3 }));
  expect(result.current).toMatchObject({ position: { accuracyM: 6 }, heading: { degrees: 40 } });
});

it('starts by itself on a return from the settings, without a second prompt', async () => {
  native.ExpoLocation.answerToPrompt = 'denied';
  const { result } = await openScreen();
  expect(result.current.status).toBe('denied');

  await after(0, () => moveApp('background'));
  native.ExpoLocation.permission = 'granted';
  await after(0, () => moveApp('active'));
  await after(1000, () => native.ExpoLocation.fix());

  expect(result.current.status).toBe('following');
  expect(native.ExpoLocation.prompts).toBe(1);
});

it('reads nothing while the app is away or another screen lies on top', async () => {
  const { positionWatches, headingWatches } = native.ExpoLocation;
  const { rerender } = await openScreen();

  async function watchesAfter(event: () => void): Promise<number> {
    await after(0, event);
    await after(0);

    return positionWatches.size + headingWatches.size;
  }

  expect(await watchesAfter(() => moveApp('background'))).toBe(0);
  expect(await watchesAfter(() => moveApp('active'))).toBe(2);

  jest.mocked(useIsFocused).mockReturnValue(false);
  expect(await watchesAfter(() => rerender({}))).toBe(0);
});
