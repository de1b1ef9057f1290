import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useAccount } from '@/src/hooks/account/useAccount';
import type { Preferences } from '@/src/lib/db/preferences';
import { pickedWhileGone } from '@/src/lib/device/photoLibrary';
import { lastPick } from '@/src/lib/photos/lastPick';

async function returnToPicking(preferences: Preferences): Promise<void> {
  const pick = preferences.get(lastPick);
  const stranded = await pickedWhileGone();
  if (!pick || stranded.length === 0) return;

  await preferences.set(lastPick, { ...pick, stranded });
  router.navigate(pick.screen);
}

/** Takes photos that were picked while Android had ended the app back to their screen. */
export function StrandedPhotos(): ReactNode {
  const account = useAccount();

  useEffect(() => {
    if (account) returnToPicking(account.preferences).catch(console.warn);
  }, [account]);

  return null;
}
