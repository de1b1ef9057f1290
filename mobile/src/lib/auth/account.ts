import type { Me } from '@cengia/core/members';
import type { OwnRecord, RecordType } from '@cengia/core/sync';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { type CallApi, createClient } from '@/src/lib/api/client';
import { Database } from '@/src/lib/db/database';
import { memberMigrations } from '@/src/lib/db/migrations';
import { type Preference, Preferences } from '@/src/lib/db/preferences';
import { tidyPhotoFiles } from '@/src/lib/photos/tidy';
import type { Services } from '@/src/lib/services';
import type { Write } from '@/src/lib/sync/kinds';
import { rewindToUnread, shortfallsOf } from '@/src/lib/sync/position';
import { seedMember } from '@/src/lib/sync/pull';
import { enqueue, requeueInterrupted } from '@/src/lib/sync/queue';
import { keepReply } from '@/src/lib/sync/reply';
import { OwnStore } from '@/src/lib/sync/store';
import { Syncer } from '@/src/lib/sync/syncer';

import type { Credentials } from './credentials';

/** Until one pull has gone all the way through, a record that the phone lacks may well exist. */
export const filled: Preference<boolean> = {
  key: 'filled',
  scope: 'member',
  schema: z.boolean(),
  initial: false,
};

/** What an account needs of the app around it. */
export interface AccountHost extends Pick<Services, 'connection' | 'databases' | 'files'> {
  http: AxiosInstance;
  newId: () => string;
  /** Records of these types, or the queue, have changed on the phone. */
  onChange: (topics: string[]) => Promise<void>;
  /** The server has taken a write, so what others see has changed. */
  onDelivered: () => void;
}

/** Each member has a database and a folder of their own. */
function storageName(memberId: string): string {
  return `member-${memberId}`;
}

/** A signed-in member on this phone: their data, their queue and their line to the server. */
export class Account {
  readonly id: string;
  readonly call: CallApi;
  readonly store: OwnStore;
  readonly sync: Syncer;
  private token: string;

  private constructor(
    private readonly host: AccountHost,
    private readonly database: Database,
    readonly preferences: Preferences,
    { memberId, token }: Credentials,
  ) {
    const folder = host.files.folder(storageName(memberId));

    this.id = memberId;
    this.token = token;
    this.call = createClient(host.http, () => this.token);
    this.store = new OwnStore({ ...host, memberId, database, folder });
    this.sync = new Syncer({
      ...host,
      store: this.store,
      call: this.call,
      onPulled: async () => {
        if (!this.isFilled()) await preferences.set(filled, true);
      },
    });
  }

  static async open(host: AccountHost, credentials: Credentials): Promise<Account> {
    const file = await host.databases.open(`${storageName(credentials.memberId)}.db`);
    const database = await Database.open(file, memberMigrations);
    const account = new Account(host, database, await Preferences.load(database), credentials);

    await requeueInterrupted(account.store);
    await account.store.read(rewindToUnread);
    if (account.isFilled()) await tidyPhotoFiles(account.store);

    return account;
  }

  /** Nothing may be exported, overwritten or erased for want of a record before this is true. */
  isFilled(): boolean {
    return this.preferences.get(filled);
  }

  /** Asked after a round: whether it has left the phone with all that the server has. */
  async isUpToDate(): Promise<boolean> {
    const hasPulled = this.host.connection.isOnline() && !this.sync.status.getState().error;

    return hasPulled && (await this.store.read(shortfallsOf)).length === 0;
  }

  /** Saves writes on the phone, and sends them when it can. */
  async write(...writes: Write[]): Promise<void> {
    await enqueue(this.store, writes);
    void this.sync.soon();
  }

  /** Changes a record by a call that is never queued, and shows it as the reply has it. */
  changeNow<Type extends RecordType>(
    type: Type,
    id: string,
    send: (call: CallApi) => Promise<OwnRecord<Type>>,
  ): Promise<void> {
    // A pull that was under way would put the older record back.
    return this.sync.betweenRounds(async () => {
      await keepReply(this.store, type, id, await send(this.call));
    });
  }

  /** Takes a fresh sign-in of this member, which also lets a paused queue go on. */
  async renew(token: string, me: Me): Promise<void> {
    this.token = token;
    this.sync.signedIn();

    const known = await this.store.read((draft) => draft.get('me', me.id));
    await seedMember(this.store, me);

    // A restored server has made the account afresh. The next pull finds all else that it lacks.
    if (known && known.createdAt !== me.createdAt) {
      const payload = { displayName: known.displayName, onboarded: known.onboarded || undefined };
      await enqueue(this.store, [{ kind: 'editMe', payload }]);
    }
  }

  /** Leaves everything on the phone, unsent writes included, for the next sign-in. */
  async close(): Promise<void> {
    await this.sync.stop();
    await this.database.close();
  }

  async erase(): Promise<void> {
    await this.close();
    await this.host.databases.remove(`${storageName(this.id)}.db`);
    await this.store.folder.erase();
    await this.host.files.clearCache();
  }
}
