import { compileFunction } from 'node:vm';

import { Column, getTableColumns, is, isSQLWrapper, Table } from 'drizzle-orm';

type Shaper = (cells: unknown[], columns: Column[]) => unknown;

/**
 * Shapes the cells of a result like the selection that asked for them. A column converts its own
 * values. An expression comes as SQLite gives it, whatever its `mapWith` says.
 */
export function rowReader(selection: object): (cells: unknown[]) => unknown {
  const columns: Column[] = [];
  let cellCount = 0;

  function codeFor(field: object): string {
    if (is(field, Table)) return objectCode(getTableColumns(field));
    if (!isSQLWrapper(field)) return objectCode(field);

    const index = cellCount++;
    const cell = `cells[${index}]`;
    if (!is(field, Column)) return cell;

    columns[index] = field;

    return `${cell} === null ? null : columns[${index}].mapFromDriverValue(${cell})`;
  }

  function objectCode(group: object): string {
    const properties = Object.entries(group).map(
      ([name, field]) => `${JSON.stringify(name)}: ${codeFor(field as object)}`,
    );

    return `{ ${properties.join(', ')} }`;
  }

  // One object literal, made from the query's own names, is far quicker than a loop over them.
  const shape = compileFunction(`return ${objectCode(selection)}`, ['cells', 'columns']) as Shaper;

  return (cells) => shape(cells, columns);
}
