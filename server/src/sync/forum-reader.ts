import type { Reader } from '@forum/core/sync/command';
import { SealedColumn } from '@forum/core/sync/sealed';
import type { AnyTable, RawRow, ReadableRow } from '@forum/core/sync/table';
import type { Pool } from 'pg';
import { isInvalidDataError } from '../db/errors';
import { buildSelectSql, toSnakeCase } from './table-sql';

const MAX_CACHED_QUERIES_PER_TABLE = 64;
const MAX_CACHED_ROWS_PER_QUERY = 32;

/** The database did not answer a read. The same read may succeed later. */
export class ReadFailureError extends Error {}

/**
 * Reads one forum and caches small results. A stale result is harmless: a commit is conditional on the forum's
 * version, and a conflict invalidates the tables that changed before the command runs again.
 */
export class ForumReader implements Reader {
  private readonly cache = new Map<AnyTable, Map<string, readonly RawRow[]>>();

  constructor(
    private readonly pool: Pool,
    private readonly forumId: string,
  ) {}

  getRow = async <T extends AnyTable>(table: T, id: string): Promise<ReadableRow<T> | undefined> => {
    const cacheKey = `id=${id}`;
    const rows = this.cache.get(table)?.get(cacheKey) ?? (await this.loadRows(table, { id }, cacheKey));
    return rows[0] as ReadableRow<T> | undefined;
  };

  listRows = async <T extends AnyTable>(table: T, where: object = {}): Promise<readonly ReadableRow<T>[]> => {
    const cacheKey = JSON.stringify(Object.entries(where));
    const rows = this.cache.get(table)?.get(cacheKey) ?? (await this.loadRows(table, where, cacheKey));
    return rows as readonly ReadableRow<T>[];
  };

  invalidateTables(tables: Iterable<AnyTable>): void {
    for (const table of tables) this.cache.delete(table);
  }

  private async loadRows(table: AnyTable, where: object, cacheKey: string): Promise<readonly RawRow[]> {
    const queries = this.cache.get(table) ?? new Map<string, readonly RawRow[]>();
    this.cache.set(table, queries);
    const rows = await this.queryRows(table, Object.entries(where));
    if (queries.size >= MAX_CACHED_QUERIES_PER_TABLE) queries.clear();
    if (rows.length <= MAX_CACHED_ROWS_PER_QUERY) queries.set(cacheKey, rows);
    return rows;
  }

  private async queryRows(table: AnyTable, conditions: [string, unknown][]): Promise<RawRow[]> {
    const readableNames = table.columnNames.filter((name) => !(table.columns[name] instanceof SealedColumn));
    const values: unknown[] = [this.forumId];
    const clauses = conditions.map(([name, value]) => {
      if (name !== 'id' && !readableNames.includes(name)) throw new Error(`${table.name} has no such readable column`);
      return `and "${toSnakeCase(name)}" ${value === null ? 'is null' : `= $${values.push(value)}`}`;
    });
    const text = `${buildSelectSql(table, readableNames)} ${clauses.join(' ')} order by sequence`;
    try {
      return (await this.pool.query<RawRow>(text, values)).rows;
    } catch (cause) {
      throw isInvalidDataError(cause) ? cause : new ReadFailureError(`Reading table ${table.name} failed`, { cause });
    }
  }
}
