import { refresh as checkConnection } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { launcherOf } from '@/src/lib/launcher';
import type { Services } from '@/src/lib/services';

/** The system remembers this name across updates. */
const TASK = 'sync';

/** The least that either system allows. They choose the moment, and may never grant one. */
const EVERY_MINUTES = 15;

/** There is one JavaScript runtime, so a living app and this share one launcher and its databases. */
async function runRound(services: Services): Promise<BackgroundTaskResult> {
  // A suspended app has not been told that the signal is back.
  await checkConnection();

  const { session, refresh } = await launcherOf(services).launch();
  await session.openBehindLock();
  await refresh();
  // A round puts writes that had failed for want of a signal back in the queue, for the next one.
  await session.account?.sync.soon();

  return BackgroundTaskResult.Success;
}

/** Call it as the bundle loads: the system can start the app for this alone, with no screen. */
export function syncInBackground(services: Services): void {
  defineTask(TASK, () => runRound(services).catch(() => BackgroundTaskResult.Failed));
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(console.warn);
}
