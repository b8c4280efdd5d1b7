import type { AnyTable, RawRow } from '@forum/core/sync/table';
import { memoize } from 'es-toolkit/function';

export const toSnakeCase = memoize((name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

/** Returns a `select` of the forum `$1`, to which the caller appends `and …`. Identifiers come from definitions only. */
export function buildSelectSql(table: AnyTable, columnNames: readonly string[] = table.columnNames): string {
  const columns = columnNames.map((name) => `"${toSnakeCase(name)}" as "${name}"`);
  return `select ${['id', 'version', 'sequence', ...columns].join(', ')} from "${table.name}" where forum_id = $1`;
}

/** Returns `row` with the column names and engine columns that PostgreSQL stores. */
export function toDatabaseRecord(forumId: string, table: AnyTable, row: RawRow): Record<string, unknown> {
  const { id, version, sequence } = row;
  const record: Record<string, unknown> = {
    forum_id: forumId,
    id,
    version,
    sequence,
    audience: table.getAudience(row),
  };
  for (const name of table.columnNames) record[toSnakeCase(name)] = row[name];
  return record;
}
