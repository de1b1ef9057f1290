import { authApi, type SignIn } from '@cengia/core/auth';
import { meApi } from '@cengia/core/members';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { createClient } from '@/src/lib/api/client';
import { hasStatus } from '@/src/lib/api/errors';
import type { Secrets } from '@/src/lib/services/secrets';

import type { Account } from './account';
import { type Credentials, StoredCredentials } from './credentials';
import { type DeletionOutcome, requestDeletion, saysDeleted, watchForDeletion } from './deletion';
import type { Lock } from './lock';
import { MemberStorage, type StorageHost } from './memberStorage';

interface SessionState {
  /** Null for a guest, and at launch until the lock is opened. */
  account: Account | null;
  lock: Lock;
}

const GUEST: SessionState = { account: null, lock: 'off' };

/** Who is using the app, and whether it is locked. */
export class Session {
  readonly state = createStore<SessionState>(() => GUEST);

  /** Changes of identity take turns, so that no database is opened or erased twice. */
  private readonly turns = new Mutex();
  private readonly credentials: StoredCredentials;
  private readonly storage: MemberStorage;

  constructor(
    private readonly host: StorageHost,
    secrets: Secrets,
  ) {
    this.credentials = new StoredCredentials(secrets);
    this.storage = new MemberStorage(host);
  }

  get account(): Account | null {
    return this.state.getState().account;
  }

  /** At launch: opens the account that was signed in, unless it is locked. It needs no signal. */
  async resume(): Promise<void> {
    const credentials = await this.credentials.current();
    if (!credentials) return await this.finishSignOuts();

    await this.storage.keepOnly(credentials.memberId);

    if (this.storage.hasLock(credentials.memberId)) this.state.setState({ lock: 'shut' });
    else await this.unlock();
  }

  signIn({ token, user }: SignIn): Promise<void> {
    return this.turns.runExclusive(async () => {
      const credentials = { memberId: user.id, token };
      const before = this.account;
      const account = before?.id === user.id ? before : await this.open(credentials);

      await account.renew(token, user);
      await this.credentials.replace(credentials);
      if (!before) await this.host.devicePreferences.carryInto(account.preferences);
      this.letIn(account);

      if (before !== account) await before?.close();
      void account.sync.now();

      await this.storage.keepOnly(user.id);
      void this.endFormerSignIns();
    });
  }

  /** Removes the member's data from the phone, unsent writes included. */
  async signOut(): Promise<void> {
    if (this.account) await this.erase(this.account);
  }

  /** Tells the server of the sign-ins that have ended here. What fails waits for the next call. */
  async endFormerSignIns(): Promise<void> {
    if (!this.host.connection.isOnline()) return;

    const former = await this.credentials.former().catch(() => []);
    await Promise.allSettled(former.map((credentials) => this.end(credentials)));
  }

  /** The phone is cleared only once the server is known to have deleted the account. */
  async deleteAccount(): Promise<DeletionOutcome> {
    const { account } = this;
    if (!account) return 'signInNeeded';

    const outcome = await requestDeletion(account);
    if (outcome === 'deleted') await this.erase(account);

    return outcome;
  }

  async setLockEnabled(enabled: boolean): Promise<void> {
    if (!this.account) return;

    await this.storage.setLock(this.account.id, enabled);
    this.state.setState({ lock: enabled ? 'open' : 'off' });
  }

  /** Shows the unlock screen, where there is a lock. An open account goes on syncing behind it. */
  lock(): void {
    if (this.state.getState().lock !== 'off') this.state.setState({ lock: 'shut' });
  }

  /** Lets in the member who was signed in, once the phone has recognised its owner. */
  unlock(): Promise<void> {
    return this.turns.runExclusive(async () => {
      const account = this.account ?? (await this.openStored());

      if (account) this.letIn(account);
      else this.state.setState(GUEST);
    });
  }

  /** Opens a locked account for the background task to sync. The lock stays shut. */
  openBehindLock(): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (this.account || this.state.getState().lock !== 'shut') return;

      this.state.setState({ account: await this.openStored() });
    });
  }

  /** Leaves the locked account on the phone, with its sign-in and its unsent writes. */
  continueAsGuest(): Promise<void> {
    return this.turns.runExclusive(async () => {
      const { account } = this;

      this.state.setState({ account: null, lock: 'aside' });
      await account?.close();
    });
  }

  /** Only those: a keychain that fails for a moment looks empty, and must cost nobody their maps. */
  private async finishSignOuts(): Promise<void> {
    const former = await this.credentials.former();

    await this.storage.eraseIdle((id) => former.some(({ memberId }) => memberId === id));
  }

  private letIn(account: Account): void {
    this.state.setState({ account, lock: this.storage.hasLock(account.id) ? 'open' : 'off' });
  }

  private async open(credentials: Credentials): Promise<Account> {
    const account = await this.storage.open(credentials);
    watchForDeletion(account, () => this.erase(account));

    return account;
  }

  private async openStored(): Promise<Account | null> {
    const credentials = await this.credentials.current();
    if (!credentials) return null;

    const account = await this.open(credentials);
    if (await account.store.read((draft) => draft.get('me', account.id))) return account;

    // The keychain can outlive the app. A token with no data behind it is from an old install.
    await this.credentials.replace(null);
    await this.storage.erase(account);

    return null;
  }

  private erase(account: Account): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (this.account !== account) return;

      await this.credentials.replace(null);
      this.state.setState(GUEST);
      await this.storage.erase(account);
      void this.endFormerSignIns();
    });
  }

  /** While a member's unsent work waits, their sign-in is kept to hear of their account's deletion. */
  private async end(former: Credentials): Promise<void> {
    const call = createClient(this.host.http, () => former.token);

    try {
      if (await this.isWaiting(former)) return void (await call(meApi.get, {}));
      await call(authApi.signOut, {});
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (saysDeleted(error)) await this.eraseWaiting(former);
    }

    await this.turns.runExclusive(() => this.credentials.forget(former));
  }

  private async isWaiting({ memberId }: Credentials): Promise<boolean> {
    return (
      this.storage.holds(memberId) && (await this.credentials.current())?.memberId !== memberId
    );
  }

  private eraseWaiting(former: Credentials): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (await this.isWaiting(former)) await this.storage.erase(await this.storage.open(former));
    });
  }
}
