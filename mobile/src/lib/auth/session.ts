import { authApi, type SignIn } from '@cengia/core/auth';
import { createStore } from 'zustand';

import type { Secrets } from '../services/secrets';
import { Account, type AccountHost, type Credentials } from './account';

const CREDENTIALS_KEY = 'credentials';

/** Who is using the app: a member's open account, or null for a guest. */
export class Session {
  readonly state = createStore<{ account: Account | null }>(() => ({ account: null }));

  constructor(
    private readonly host: AccountHost,
    private readonly secrets: Secrets,
  ) {}

  get account(): Account | null {
    return this.state.getState().account;
  }

  /** At launch: opens the account that was signed in, if any. It needs no signal. */
  async resume(): Promise<void> {
    const stored = await this.secrets.get(CREDENTIALS_KEY);
    if (!stored) return;

    const account = await Account.open(this.host, JSON.parse(stored) as Credentials);

    if (await account.store.read((draft) => draft.get('me', account.id))) {
      this.state.setState({ account });
    } else {
      // The keychain can outlive the app. A token with no data behind it is from an old install.
      await this.secrets.remove(CREDENTIALS_KEY);
      await account.erase();
    }
  }

  async signIn({ token, user }: SignIn): Promise<void> {
    const credentials = { memberId: user.id, token };
    const before = this.account;
    const account = before?.id === user.id ? before : await Account.open(this.host, credentials);

    await account.renew(token, user);
    await this.secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials));
    this.state.setState({ account });

    if (before !== account) await before?.close();
    void account.sync.now();
  }

  /** Removes the member's data from the phone, unsent writes included. */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) return;

    await this.secrets.remove(CREDENTIALS_KEY);
    this.state.setState({ account: null });
    await account.erase();

    // With no signal the server is not told. The token is gone from the phone all the same.
    account.call(authApi.signOut, {}).catch(() => undefined);
  }
}
