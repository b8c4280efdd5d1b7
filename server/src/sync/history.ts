import type { Cursor, Receipt, RowLocator } from '@forum/core/sync/protocol';
import type { Registry } from '@forum/core/sync/registry';
import type { AnyTable, Audience, RawRow } from '@forum/core/sync/table';
import type { Pool, PoolClient } from 'pg';
import { createRemovalEntry, createRowEntry, type Delta } from './delta';
import { buildSelectSql } from './table-sql';

const TOMBSTONES = 'tombstones';
export const BACKFILL_PAGE_SIZE = 500;
export const CONFLICT_REFUSAL = 'It does not fit with what the forum already holds.';

/** Reads what forums have committed. */
export class ForumHistory {
  private readonly changedTablesSql: string;

  constructor(
    private readonly pool: Pool,
    private readonly registry: Registry,
  ) {
    const probes = [...registry.tables.keys(), TOMBSTONES].map(
      (name) => `select '${name}' where (select max(version) from "${name}" where forum_id = $1) > $2`,
    );
    this.changedTablesSql = `select version, commit_id as "commitId", array(${probes.join(' union all ')}) as names
      from forum_versions where forum_id = $1`;
  }

  /** Returns the latest cursor of each of `forumIds` that exists. */
  async readHeads(forumIds: readonly string[]): Promise<Map<string, Cursor>> {
    const { rows } = await this.pool.query<Cursor & { forumId: string }>(
      'select forum_id as "forumId", version, commit_id as "commitId" from forum_versions where forum_id = any($1)',
      [forumIds],
    );
    return new Map(rows.map(({ forumId, ...cursor }) => [forumId, cursor]));
  }

  /** Returns `false` if `cursor` was issued by a history that a restore has since discarded. */
  async containsCursor(forumId: string, cursor: Cursor): Promise<boolean> {
    const text = 'select from receipts where forum_id = $1 and id = $2 and version = $3';
    return (await this.pool.query(text, [forumId, cursor.commitId, cursor.version])).rowCount === 1;
  }

  /**
   * `maxVersion` keeps a receipt from reaching a device ahead of the rows of its command. An id that belongs to another
   * actor's commit can never be stored again, so it counts as refused.
   */
  async findReceipt(
    forumId: string,
    actorId: string,
    commandId: string,
    maxVersion = Number.MAX_SAFE_INTEGER,
  ): Promise<Receipt | undefined> {
    const text = `select id as "commandId", case when actor_id = $2 then refusal else $5 end as refusal
      from receipts where forum_id = $1 and id = $3 and version <= $4`;
    const values = [forumId, actorId, commandId, maxVersion, CONFLICT_REFUSAL];
    return (await this.pool.query<Receipt>(text, values)).rows[0];
  }

  async readPage(forumId: string, table: AnyTable, audienceIds: readonly string[], before: number): Promise<RawRow[]> {
    const text = `${buildSelectSql(table)} and sequence < $2 and (audience is null or audience && $3)
      order by sequence desc limit ${BACKFILL_PAGE_SIZE}`;
    return (await this.pool.query<RawRow>(text, [forumId, before, audienceIds])).rows;
  }

  /** Returns every change after `version`. With `audienceIds`, the rows of other audiences are not read. */
  readChanges(forumId: string, version: number, audienceIds?: readonly string[]): Promise<Delta> {
    return this.runInSnapshot((client) => this.queryDelta(client, forumId, version, () => true, audienceIds));
  }

  /** Returns all rows of the tables that a device holds whole. */
  readSnapshot(forumId: string): Promise<Delta> {
    const isHeldWhole = (name: string): boolean => {
      const loading = this.registry.tables.get(name)?.loading;
      return loading === 'eager' || loading === 'lazy';
    };
    return this.runInSnapshot((client) => this.queryDelta(client, forumId, 0, isHeldWhole));
  }

  private async runInSnapshot(task: (client: PoolClient) => Promise<Delta>): Promise<Delta> {
    const client = await this.pool.connect();
    try {
      await client.query('begin isolation level repeatable read read only');
      const delta = await task(client);
      await client.query('commit');
      client.release();
      return delta;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  private async queryDelta(
    client: PoolClient,
    forumId: string,
    version: number,
    includesTable: (name: string) => boolean,
    audienceIds?: readonly string[],
  ): Promise<Delta> {
    const values = [forumId, version];
    const query = { name: 'changed_tables', text: this.changedTablesSql, values };
    const [head] = (await client.query<Cursor & { names: string[] }>(query)).rows;
    if (!head) throw new Error(`Forum ${forumId} does not exist`);

    const { names, ...cursor } = head;
    const delta: Delta = { cursor, rows: [], removals: [] };
    for (const name of names.filter(includesTable)) {
      if (name === TOMBSTONES) delta.removals = await this.queryRemovals(client, forumId, version);
      const table = this.registry.tables.get(name);
      if (!table) continue;
      const text = `${buildSelectSql(table)} and version > $2
        and ($3::uuid[] is null or audience is null or audience && $3)`;
      const { rows } = await client.query<RawRow>(text, [...values, audienceIds]);
      for (const row of rows) delta.rows.push(createRowEntry(table, row));
    }
    return delta;
  }

  private async queryRemovals(client: PoolClient, forumId: string, version: number): Promise<Delta['removals']> {
    const { rows } = await client.query<RowLocator & { tableName: string; audience: Audience }>(
      `select table_name as "tableName", row_id as id, sequence, partition, audience
       from tombstones where forum_id = $1 and version > $2`,
      [forumId, version],
    );
    return rows.flatMap(({ tableName, audience, ...locator }) => {
      const table = this.registry.tables.get(tableName);
      return table ? [createRemovalEntry(table, locator, audience)] : [];
    });
  }
}
