import { authApi, type SignIn } from '@cengia/core/auth';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { Preferences } from '@/src/lib/db/preferences';
import type { Secrets } from '@/src/lib/services/secrets';

import { Account, type AccountHost, type Credentials, credentialsSchema } from './account';
import { type DeletionOutcome, requestDeletion, watchForDeletion } from './deletion';
import { type Lock, membersWithLock } from './lock';

export const CREDENTIALS_KEY = 'credentials';

interface SessionState {
  /** Null for a guest, and at launch until the lock is opened. */
  account: Account | null;
  lock: Lock;
}

interface SessionHost extends AccountHost {
  devicePreferences: Preferences;
  /** Removes what the phone holds of a member outside their own database. */
  onErased?: (memberId: string) => Promise<void>;
}

const GUEST: SessionState = { account: null, lock: 'off' };

/** Who is using the app, and whether it is locked. */
export class Session {
  readonly state = createStore<SessionState>(() => GUEST);

  /** Changes of identity take turns, so that no database is opened or erased twice. */
  private readonly turns = new Mutex();

  constructor(
    private readonly host: SessionHost,
    private readonly secrets: Secrets,
  ) {}

  get account(): Account | null {
    return this.state.getState().account;
  }

  /** At launch: opens the account that was signed in, unless it is locked. It needs no signal. */
  async resume(): Promise<void> {
    const credentials = await this.storedCredentials();
    if (!credentials) return;

    if (this.hasLock(credentials.memberId)) this.state.setState({ lock: 'shut' });
    else await this.unlock();
  }

  signIn({ token, user }: SignIn): Promise<void> {
    return this.turns.runExclusive(async () => {
      const credentials = { memberId: user.id, token };
      const before = this.account;
      const account = before?.id === user.id ? before : await this.open(credentials);

      await account.renew(token, user);
      await this.secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials));
      this.letIn(account);

      if (before !== account) await before?.close();
      void account.sync.now();
    });
  }

  /** Removes the member's data from the phone, unsent writes included. */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) return;

    await this.erase(account);

    // With no signal the server is not told. The token is gone from the phone all the same.
    account.call(authApi.signOut, {}).catch(() => undefined);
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

    await this.storeLock(this.account.id, enabled);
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

  /** Leaves the locked account on the phone, with its sign-in and its unsent writes. */
  continueAsGuest(): Promise<void> {
    return this.turns.runExclusive(async () => {
      const { account } = this;

      this.state.setState({ account: null, lock: 'aside' });
      await account?.close();
    });
  }

  private letIn(account: Account): void {
    this.state.setState({ account, lock: this.hasLock(account.id) ? 'open' : 'off' });
  }

  private async open(credentials: Credentials): Promise<Account> {
    const account = await Account.open(this.host, credentials);
    watchForDeletion(account, () => this.erase(account));

    return account;
  }

  private async openStored(): Promise<Account | null> {
    const credentials = await this.storedCredentials();
    if (!credentials) return null;

    const account = await this.open(credentials);
    if (await account.store.read((draft) => draft.get('me', account.id))) return account;

    // The keychain can outlive the app. A token with no data behind it is from an old install.
    await this.secrets.remove(CREDENTIALS_KEY);
    await account.erase();

    return null;
  }

  private erase(account: Account): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (this.account !== account) return;

      await this.secrets.remove(CREDENTIALS_KEY);
      this.state.setState(GUEST);
      await account.erase();
      await this.storeLock(account.id, false);
      await this.host.onErased?.(account.id);
    });
  }

  private async storedCredentials(): Promise<Credentials | null> {
    const stored = await this.secrets.get(CREDENTIALS_KEY);

    return stored ? credentialsSchema.parse(JSON.parse(stored)) : null;
  }

  private hasLock(memberId: string): boolean {
    return this.host.devicePreferences.get(membersWithLock).includes(memberId);
  }

  private storeLock(memberId: string, enabled: boolean): Promise<void> {
    const { devicePreferences } = this.host;
    const others = devicePreferences.get(membersWithLock).filter((id) => id !== memberId);

    return devicePreferences.set(membersWithLock, enabled ? [...others, memberId] : others);
  }
}
