import { Column, getTableColumns, is, isSQLWrapper, Table } from 'drizzle-orm';

type Reader = (cells: unknown[]) => unknown;

/**
 * Shapes the cells of a result like the selection that asked for them. A column converts its own
 * values. An expression comes as SQLite gives it, whatever its `mapWith` says.
 */
export function rowReader(selection: object): Reader {
  let cellCount = 0;

  function readerOf(field: object): Reader {
    if (is(field, Table)) return groupReader(getTableColumns(field));
    if (!isSQLWrapper(field)) return groupReader(field);

    const index = cellCount++;
    if (!is(field, Column)) return (cells) => cells[index];

    return (cells) => (cells[index] === null ? null : field.mapFromDriverValue(cells[index]));
  }

  function groupReader(group: object): Reader {
    const parts = Object.entries(group).map(([name, field]) => ({
      name,
      read: readerOf(field as object),
    }));

    return (cells) => {
      const row: Record<string, unknown> = {};
      for (const { name, read } of parts) row[name] = read(cells);

      return row;
    };
  }

  return groupReader(selection);
}
