import {
  type Change,
  type OwnRecord,
  parseRecord,
  type RecordType,
  type Stamps,
} from '@cengia/core/sync';

/** A record as this phone last pulled it, and those of its stamps that a restored server lacks. */
export interface HeldRecord {
  type: string;
  id: string;
  /** JSON, or null if it is gone. */
  confirmed: string | null;
  lost: Stamps;
  /** What the restored server has in its place. */
  restored: Change | null;
}

/** A write that gives one lost change back. */
export interface Resend<Payload> {
  payload: Payload;
  stamp: number;
}

/** Gives nothing for a change that this kind of write does not make again. */
type ToPayload<Source extends unknown[], Payload> = (...source: Source) => Payload | false;

function resend<Payload>(
  stamp: number | undefined,
  make: () => Payload | false,
): Resend<Payload>[] {
  const payload = stamp !== undefined && make();

  return payload && stamp !== undefined ? [{ payload, stamp }] : [];
}

/** For a write that gives many changes back at once. */
export function latestOfEach<Payload>(resends: Resend<Payload>[]): Resend<Payload>[] {
  const inOrder = [...resends].sort((a, b) => a.stamp - b.stamp);

  return [...new Map(inOrder.map((each) => [each.payload, each])).values()];
}

/** The changes that this phone knows of and a restored server does not. */
export class LostChanges {
  constructor(private readonly rows: HeldRecord[]) {}

  /** All of a type that the phone held, lost or not. */
  held<Type extends RecordType>(type: Type): OwnRecord<Type>[] {
    return this.present(type).map((row) => this.recordOf(type, row));
  }

  created<Type extends RecordType, Payload>(
    type: Type,
    toPayload: ToPayload<[OwnRecord<Type>], Payload>,
  ): Resend<Payload>[] {
    return this.present(type).flatMap((row) =>
      resend(row.lost.created, () => toPayload(this.recordOf(type, row))),
    );
  }

  /** One for each field, since another phone may know a later edit of any of them. */
  edited<Type extends RecordType, Field extends keyof OwnRecord<Type> & string, Payload>(
    type: Type,
    fields: readonly Field[],
    toPayload: ToPayload<[OwnRecord<Type>, Partial<Pick<OwnRecord<Type>, Field>>], Payload>,
  ): Resend<Payload>[] {
    return this.present(type).flatMap((row) =>
      fields.flatMap((field) =>
        resend(row.lost[field], () => {
          const record = this.recordOf(type, row);

          return toPayload(record, { [field]: record[field] } as Pick<OwnRecord<Type>, Field>);
        }),
      ),
    );
  }

  /** Those that were made anew afterwards too, since the server may have the earlier one. */
  removed<Payload>(
    type: RecordType,
    toPayload: ToPayload<[id: string], Payload>,
  ): Resend<Payload>[] {
    return this.rows
      .filter((row) => row.type === type)
      .flatMap(({ id, lost }) => resend(lost.removed, () => toPayload(id)));
  }

  /** Those that the phone held, and that the restored server has removed since. */
  removedThere<Payload>(
    type: RecordType,
    toPayload: ToPayload<[id: string], Payload>,
  ): Resend<Payload>[] {
    return this.present(type).flatMap(({ id, restored }) =>
      resend(restored?.stamps?.removed, () => toPayload(id)),
    );
  }

  /** Those that others still hold, and the member has left for good. */
  left<Payload>(type: RecordType, toPayload: ToPayload<[id: string], Payload>): Resend<Payload>[] {
    return this.rows
      .filter((row) => row.type === type && row.confirmed === null)
      .flatMap(({ id, lost }) => resend(lost.left, () => toPayload(id)));
  }

  private present(type: RecordType): HeldRecord[] {
    return this.rows.filter((row) => row.type === type && row.confirmed !== null);
  }

  private recordOf<Type extends RecordType>(type: Type, row: HeldRecord): OwnRecord<Type> {
    return parseRecord(type, JSON.parse(String(row.confirmed)));
  }
}
