import { start } from '@cengia/mobile/src/start';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { waitForDatabases } from './desk/databaseFiles';
import { showDesk, wantsDesk } from './desk/desk';
import { claimTab } from './desk/singleTab';
import { standIns } from './standIns';

async function preview(): Promise<void> {
  // The window in which a sign-in ends only hands its answer to the one that opened it.
  if (window.opener && maybeCompleteAuthSession().type === 'success') return;
  if (wantsDesk()) return showDesk();

  await claimTab();
  await waitForDatabases();

  // Written by whatever started the dev server, which alone knows its port.
  const settings = await fetch(`/preview-${location.port}.json`);
  const { apiUrl } = (await settings.json()) as { apiUrl: string };

  start(standIns(apiUrl));
}

void preview();
