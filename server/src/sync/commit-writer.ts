import { createHash } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import pg from 'pg';
import type { Database } from '../db/database';
import { buildCommitQuery, type Commit } from './commit-sql';
import type { CommitPlan } from './engine-types';

/** A group that takes longer, such as one with a large erasure, no longer delays the next. */
const SLOW_GROUP_MS = 50;
const MAX_GROUP_SIZE = 200;
/** Bounds the memory that prepared statements take in each PostgreSQL connection. */
const MAX_PREPARED_STATEMENTS = 200;

interface QueuedCommit {
  commit: Commit;
  resolve: (isApplied: boolean) => void;
  reject: (error: unknown) => void;
}

class VersionConflictError extends Error {}

/**
 * Stores commits. Those that arrive while PostgreSQL is busy share one statement and one disk flush. Groups are sent one
 * at a time, because PostgreSQL commits transactions that NOTIFY one at a time anyway.
 */
export class CommitWriter {
  private readonly queue: QueuedCommit[] = [];
  private readonly statementNames = new Map<string, string>();
  private isDraining = false;

  constructor(private readonly db: Database) {}

  /** Resolves to `false`, having written nothing, if the forum is no longer at the version that `commit` read. */
  writeCommit(commit: Commit, inTransaction: CommitPlan['inTransaction']): Promise<boolean> {
    if (inTransaction) return this.writeInTransaction(commit, inTransaction);
    return new Promise((resolve, reject) => {
      this.queue.push({ commit, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.queue.length > 0) {
      // Lets the commands that are ready on other sockets join the group.
      await setImmediate();
      await Promise.race([this.writeGroup(this.queue.splice(0, MAX_GROUP_SIZE)), setTimeout(SLOW_GROUP_MS)]);
    }
    this.isDraining = false;
  }

  private async writeGroup(group: QueuedCommit[]): Promise<void> {
    try {
      const query = buildCommitQuery(group.map(({ commit }) => commit));
      const { rows } = await this.db.pool.query<{ id: string }>({ ...query, name: this.getStatementName(query.text) });
      const appliedForumIds = new Set(rows.map((row) => row.id));
      for (const { commit, resolve } of group) resolve(appliedForumIds.has(commit.receipt.forum_id));
    } catch (error) {
      // One forum's invalid commit must not fail the others in its group.
      const canRetrySingly = group.length > 1 && error instanceof pg.DatabaseError;
      if (canRetrySingly) await Promise.all(group.map((queued) => this.writeGroup([queued])));
      else for (const { reject } of group) reject(error);
    }
  }

  private async writeInTransaction(commit: Commit, task: NonNullable<CommitPlan['inTransaction']>): Promise<boolean> {
    const { text, values } = buildCommitQuery([commit]);
    try {
      await this.db.kysely.transaction().execute(async (transaction) => {
        await task(transaction);
        const { rows } = await transaction.executeQuery(CompiledQuery.raw(text, values));
        if (rows.length === 0) throw new VersionConflictError();
      });
      return true;
    } catch (error) {
      if (error instanceof VersionConflictError) return false;
      throw error;
    }
  }

  private getStatementName(text: string): string | undefined {
    if (!this.statementNames.has(text) && this.statementNames.size < MAX_PREPARED_STATEMENTS) {
      this.statementNames.set(text, createHash('sha256').update(text).digest('base64url'));
    }
    return this.statementNames.get(text);
  }
}
