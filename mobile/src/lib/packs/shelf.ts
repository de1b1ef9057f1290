import { and, eq, getTableColumns, inArray, ne, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand';

import type { Database, Sql } from '../db/database';
import {
  ANYONE,
  type OwnedPack,
  packs,
  type Part,
  type PartLabel,
  type SavedPart,
  savedParts,
} from './tables';

const { content: _content, ...labelColumns } = getTableColumns(savedParts);

export interface Stock {
  packs: OwnedPack[];
  /** By route. The contents stay in the database until a screen asks for them. */
  parts: ReadonlyMap<string, PartLabel[]>;
}

async function readStock(sql: Sql): Promise<Stock> {
  const parts = new Map<string, PartLabel[]>();

  for (const label of await sql.select(labelColumns).from(savedParts)) {
    parts.set(label.routeId, [...(parts.get(label.routeId) ?? []), label]);
  }

  return { parts, packs: await sql.select().from(packs).orderBy(packs.name) };
}

function seenBy(ownerId: string, id: string): SQL | undefined {
  return and(eq(packs.id, id), inArray(packs.ownerId, [ownerId, ANYONE]));
}

/** The packs and their parts in the phone's database, and a summary of them for the screens. */
export class Shelf {
  readonly stock = createStore<Stock>(() => ({ packs: [], parts: new Map() }));

  private constructor(private readonly database: Database) {}

  static async load(database: Database): Promise<Shelf> {
    const shelf = new Shelf(database);
    shelf.stock.setState(await database.use(readStock));

    return shelf;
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

  async putPart({ content, ...label }: SavedPart): Promise<void> {
    const row = { ...label, content };
    const target = [savedParts.routeId, savedParts.part];

    await this.database.use((sql) =>
      sql.insert(savedParts).values(row).onConflictDoUpdate({ target, set: row }),
    );

    // A long list has hundreds of parts, so the stock is not read again for each.
    this.stock.setState(({ parts }) => {
      const others = parts.get(label.routeId)?.filter(({ part }) => part !== label.part) ?? [];

      return { parts: new Map(parts).set(label.routeId, [...others, label]) };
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
    const stock = await this.database.transaction(async (sql) => {
      await work(sql);

      return readStock(sql);
    });

    this.stock.setState(stock);
  }
}
