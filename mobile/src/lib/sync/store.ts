import type { Database } from '@/src/lib/db/database';
import type { Folder } from '@/src/lib/services/files';

import { Draft } from './draft';

/** The topic that listeners hear when the queue changes. Each record type is a topic too. */
export const QUEUE = 'queue';

export interface StoreOptions {
  memberId: string;
  database: Database;
  /** The member's files, which queued writes may name. */
  folder: Folder;
  newId: () => string;
  /** Awaited after each change, so that screens have it by the time that a write returns. */
  onChange: (topics: string[]) => Promise<void>;
}

/** One member's data on this phone. */
export class OwnStore {
  readonly memberId: string;
  readonly folder: Folder;
  readonly newId: () => string;

  constructor(private readonly options: StoreOptions) {
    this.memberId = options.memberId;
    this.folder = options.folder;
    this.newId = options.newId;
  }

  read<Result>(work: (draft: Draft) => PromiseLike<Result>): Promise<Result> {
    return this.options.database.use((sql) => work(new Draft(sql)));
  }

  /** Runs the work in one transaction, and tells screens what it touched. */
  async change<Result>(work: (draft: Draft) => Promise<Result>): Promise<Result> {
    const { result, touched } = await this.options.database.transaction(async (sql) => {
      const draft = new Draft(sql);

      return { result: await work(draft), touched: draft.touched };
    });

    await this.announce([...touched, QUEUE]);

    return result;
  }

  announce(topics: string[]): Promise<void> {
    return this.options.onChange(topics);
  }
}
