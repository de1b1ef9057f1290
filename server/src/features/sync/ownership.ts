import type { RecordType } from '@cengia/core/sync';

import type { Context } from '../../context';
import { alreadyDeleted, idTaken, notAllowed, notFound } from '../../http/refusal';
import { everHad, markChanged } from './changes';

/** The rules that all records with an id from the phone share, when a write repeats or is late. */
export class Ownership<Row> {
  constructor(
    private readonly type: RecordType,
    private readonly find: (ctx: Context, id: string) => Row | undefined,
    private readonly owns: (row: Row, userId: string, ctx: Context) => boolean,
  ) {}

  /** The record if this member has made it already, or nothing if the id is free. */
  beforeCreate(ctx: Context, userId: string, id: string): Row | undefined {
    const row = this.find(ctx, id);

    if (row && !this.owns(row, userId, ctx)) throw idTaken();
    if (!row && everHad(ctx, userId, this.type, id)) throw alreadyDeleted();

    return row;
  }

  beforeEdit(ctx: Context, userId: string, id: string): Row {
    const row = this.find(ctx, id);

    if (!row) throw everHad(ctx, userId, this.type, id) ? alreadyDeleted() : notFound();
    if (!this.owns(row, userId, ctx)) throw notAllowed();

    return row;
  }

  /** The record to delete, if it is there. Either way a create that comes late cannot revive it. */
  beforeRemove(ctx: Context, userId: string, id: string): Row | undefined {
    const row = this.find(ctx, id);
    if (row && !this.owns(row, userId, ctx)) throw notAllowed();

    markChanged(ctx, userId, this.type, id);

    return row;
  }
}
