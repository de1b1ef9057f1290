import { join } from 'node:path';

import type { Me } from '@cengia/core/members';
import { statsOf } from '@cengia/core/scores';
import { act, cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { welcomeSeen } from '../../mobile/src/components/welcome/welcomeSeen';
import { ServicesContext } from '../../mobile/src/hooks/runtime/useServices';
import * as runtimeModule from '../../mobile/src/lib/runtime';
import type { Services } from '../../mobile/src/lib/services';
import { closeSignInRequest } from '../../mobile/src/store/signInRequest';
import { FakeApi } from './fakeApi';
import { fakeServices } from './fakeServices';

export const ADA: Me = {
  id: 'ada',
  displayName: 'Ada',
  avatarUrl: null,
  role: 'member',
  reputation: 0,
  stats: statsOf([]),
  badges: [],
  createdAt: '2025-06-01T08:00:00.000Z',
  termsAcceptedAt: '2025-06-01T08:00:00.000Z',
  onboarded: true,
};

interface LaunchOptions {
  /** Who is signed in. Leave it out for a guest. */
  member?: Me;
  /** Starts at the welcome. */
  firstLaunch?: boolean;
  api?: FakeApi;
  services?: Partial<Services>;
}

const { openRuntime } = runtimeModule;
const endings: (() => unknown)[] = [];

afterEach(async () => {
  cleanup();
  closeSignInRequest();
  for (const end of endings.splice(0)) await end();
});

/** Renders the whole app at a path, on real SQLite and real timers, against the fake API. */
export async function launchApp(
  path: string,
  { member, firstLaunch, api = new FakeApi(), services }: LaunchOptions = {},
): Promise<runtimeModule.Runtime> {
  const all = { ...fakeServices(await api.start()), ...services };
  const runtime = await openRuntime(all);

  await runtime.preferences.set(welcomeSeen, !firstLaunch);
  if (member) await runtime.session.signIn({ token: 'token', user: member });
  jest.spyOn(runtimeModule, 'openRuntime').mockResolvedValue(runtime);

  endings.push(
    () => runtime.session.account?.close(),
    () => runtime.queries.clear(),
    () => api.stop(),
  );

  render(
    <ServicesContext value={all}>
      <ExpoRoot context={getMockContext(join(__dirname, '../../mobile/app'))} location={path} />
    </ServicesContext>,
  );

  // The first screen mounts here, since compiling it on a cold cache outlasts a query's patience.
  await act(async () => {});

  return runtime;
}
