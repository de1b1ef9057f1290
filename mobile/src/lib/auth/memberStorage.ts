import { z } from 'zod';

import type { Preference, Preferences } from '@/src/lib/db/preferences';
import { holdsUnsentWork } from '@/src/lib/sync/queue';

import { Account, type AccountHost } from './account';
import type { Credentials } from './credentials';
import { membersWithLock } from './lock';

const membersOnPhone: Preference<string[]> = {
  key: 'membersOnPhone',
  scope: 'device',
  schema: z.array(z.string()),
  initial: [],
};

export interface StorageHost extends AccountHost {
  devicePreferences: Preferences;
  /** Removes what the phone holds of a member outside their own database. */
  onErased?: (memberId: string) => Promise<void>;
}

/** Knows whose data is on the phone, so that none is left there for good. */
export class MemberStorage {
  constructor(private readonly host: StorageHost) {}

  holds(memberId: string): boolean {
    return this.host.devicePreferences.get(membersOnPhone).includes(memberId);
  }

  hasLock(memberId: string): boolean {
    return this.host.devicePreferences.get(membersWithLock).includes(memberId);
  }

  setLock(memberId: string, enabled: boolean): Promise<void> {
    return this.enter(membersWithLock, memberId, enabled);
  }

  async open(credentials: Credentials): Promise<Account> {
    await this.enter(membersOnPhone, credentials.memberId, true);

    return await Account.open(this.host, credentials);
  }

  async erase(account: Account): Promise<void> {
    await account.erase();
    await this.host.onErased?.(account.id);
    await this.setLock(account.id, false);
    // Last, so that an erasure that breaks off is taken up at the next launch.
    await this.enter(membersOnPhone, account.id, false);
  }

  keepOnly(signedInId: string): Promise<void> {
    return this.eraseIdle((id) => id !== signedInId);
  }

  /** Erases the members who have left. Unsent work stays, and waits for its owner's sign-in. */
  async eraseIdle(hasLeft: (memberId: string) => boolean): Promise<void> {
    for (const memberId of this.host.devicePreferences.get(membersOnPhone).filter(hasLeft)) {
      // It has no token, since it is opened only to be counted or erased.
      const account = await this.open({ memberId, token: '' });
      const waits = await account.store.read(holdsUnsentWork);

      await (waits ? account.close() : this.erase(account));
    }
  }

  private async enter(list: Preference<string[]>, memberId: string, isOn: boolean): Promise<void> {
    const ids = this.host.devicePreferences.get(list);
    if (ids.includes(memberId) === isOn) return;

    const next = isOn ? [...ids, memberId] : ids.filter((id) => id !== memberId);
    await this.host.devicePreferences.set(list, next);
  }
}
