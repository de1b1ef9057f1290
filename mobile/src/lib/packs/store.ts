import { append } from '@cengia/core/collections';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand';

import type { Database, Sql } from '@/src/lib/db/database';

import { holds, type Summary } from './inventory';
import {
  ANYONE,
  type OwnedPack,
  packs,
  type PartInfo,
  type PartName,
  type SavedPart,
  savedParts,
} from './tables';

const { content: _content, ...infoColumns } = getTableColumns(savedParts);

async function readSummary(sql: Sql): Promise<Summary> {
  const parts = new Map<string, PartInfo[]>();

  for (const info of await sql.select(infoColumns).from(savedParts)) {
    append(parts, info.subjectId, info);
  }

  return { parts, packs: await sql.select().from(packs).orderBy(packs.name) };
}

function seenBy(ownerId: string, id: string): SQL | undefined {
  return and(eq(packs.id, id), inArray(packs.ownerId, [ownerId, ANYONE]));
}

function named({ subjectId, part }: PartName): SQL | undefined {
  return and(eq(savedParts.subjectId, subjectId), eq(savedParts.part, part));
}

/** The packs and their parts in the phone's database, and a summary of them for the screens. */
export class PackStore {
  readonly summary = createStore<Summary>(() => ({ packs: [], parts: new Map() }));

  private constructor(private readonly database: Database) {}

  static async load(database: Database): Promise<PackStore> {
    const store = new PackStore(database);
    store.summary.setState(await database.use(readSummary));

    return store;
  }

  putPack(pack: OwnedPack): Promise<void> {
    return this.change(async (sql) => {
      await sql.delete(packs).where(seenBy(pack.ownerId, pack.id));
      await sql.insert(packs).values(pack);
    });
  }

  /** It leaves alone a pack that was removed meanwhile. */
  changePack(pack: OwnedPack): Promise<void> {
    const same = and(eq(packs.id, pack.id), eq(packs.ownerId, pack.ownerId));

    return this.change((sql) => sql.update(packs).set(pack).where(same));
  }

  dropPack(ownerId: string, id: string): Promise<void> {
    return this.change((sql) => sql.delete(packs).where(seenBy(ownerId, id)));
  }

  dropOwner(ownerId: string): Promise<void> {
    return this.change((sql) => sql.delete(packs).where(eq(packs.ownerId, ownerId)));
  }

  infoOf({ subjectId, part }: PartName): PartInfo | undefined {
    return this.summary
      .getState()
      .parts.get(subjectId)
      ?.find((info) => info.part === part);
  }

  /** What no pack of anyone's holds any longer. */
  unheldParts(): PartInfo[] {
    const { packs: all, parts } = this.summary.getState();

    return [...parts.values()].flat().filter((info) => !all.some((pack) => holds(pack, info)));
  }

  async readPart(name: PartName): Promise<SavedPart | undefined> {
    const [saved] = await this.database.use((sql) =>
      sql.select().from(savedParts).where(named(name)),
    );

    return saved;
  }

  async putPart({ content, ...info }: SavedPart): Promise<void> {
    const row = { ...info, content };
    const target = [savedParts.subjectId, savedParts.part];

    await this.database.use((sql) =>
      sql.insert(savedParts).values(row).onConflictDoUpdate({ target, set: row }),
    );
    this.noteParts(info, [info]);
  }

  async dropPart(name: PartName): Promise<void> {
    await this.database.use((sql) => sql.delete(savedParts).where(named(name)));
    this.noteParts(name, []);
  }

  /** A long list has hundreds of parts, so the summary is not read again for each. */
  private noteParts({ subjectId, part }: PartName, infos: PartInfo[]): void {
    this.summary.setState(({ parts }) => {
      const others = parts.get(subjectId)?.filter((other) => other.part !== part) ?? [];

      return { parts: new Map(parts).set(subjectId, [...others, ...infos]) };
    });
  }

  private async change(work: (sql: Sql) => PromiseLike<unknown>): Promise<void> {
    const summary = await this.database.transaction(async (sql) => {
      await work(sql);

      return readSummary(sql);
    });

    this.summary.setState(summary);
  }
}
