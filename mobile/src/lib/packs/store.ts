import { and, eq, getTableColumns, inArray, ne, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand';

import type { Database, Sql } from '@/src/lib/db/database';

import {
  ANYONE,
  type OwnedPack,
  packs,
  type Part,
  type PartInfo,
  type SavedPart,
  savedParts,
} from './tables';

const { content: _content, ...infoColumns } = getTableColumns(savedParts);

export interface Summary {
  packs: OwnedPack[];
  /** By route. The contents stay in the database until a screen asks for them. */
  parts: ReadonlyMap<string, PartInfo[]>;
}

async function readSummary(sql: Sql): Promise<Summary> {
  const parts = new Map<string, PartInfo[]>();

  for (const info of await sql.select(infoColumns).from(savedParts)) {
    parts.set(info.routeId, [...(parts.get(info.routeId) ?? []), info]);
  }

  return { parts, packs: await sql.select().from(packs).orderBy(packs.name) };
}

function seenBy(ownerId: string, id: string): SQL | undefined {
  return and(eq(packs.id, id), inArray(packs.ownerId, [ownerId, ANYONE]));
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

  dropPack(ownerId: string, id: string): Promise<void> {
    return this.change((sql) => sql.delete(packs).where(seenBy(ownerId, id)));
  }

  dropOwner(ownerId: string): Promise<void> {
    return this.change((sql) => sql.delete(packs).where(eq(packs.ownerId, ownerId)));
  }

  async readPart(routeId: string, part: Part): Promise<SavedPart | undefined> {
    const wanted = and(eq(savedParts.routeId, routeId), eq(savedParts.part, part));
    const [saved] = await this.database.use((sql) => sql.select().from(savedParts).where(wanted));

    return saved;
  }

  async putPart({ content, ...info }: SavedPart): Promise<void> {
    const row = { ...info, content };
    const target = [savedParts.routeId, savedParts.part];

    await this.database.use((sql) =>
      sql.insert(savedParts).values(row).onConflictDoUpdate({ target, set: row }),
    );

    // A long list has hundreds of parts, so the summary is not read again for each.
    this.summary.setState(({ parts }) => {
      const others = parts.get(info.routeId)?.filter(({ part }) => part !== info.part) ?? [];

      return { parts: new Map(parts).set(info.routeId, [...others, info]) };
    });
  }

  /** They stay readable until fresh ones arrive. A track's address tells when it has changed. */
  expireParts(routeIds: string[]): Promise<void> {
    const perishable = and(inArray(savedParts.routeId, routeIds), ne(savedParts.part, 'track'));

    return this.change((sql) => sql.update(savedParts).set({ edition: null }).where(perishable));
  }

  dropParts(routeIds: string[]): Promise<void> {
    return this.change((sql) =>
      sql.delete(savedParts).where(inArray(savedParts.routeId, routeIds)),
    );
  }

  private async change(work: (sql: Sql) => PromiseLike<unknown>): Promise<void> {
    const summary = await this.database.transaction(async (sql) => {
      await work(sql);

      return readSummary(sql);
    });

    this.summary.setState(summary);
  }
}
