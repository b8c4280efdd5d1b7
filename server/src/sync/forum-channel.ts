import type { Reader } from '@forum/core/sync/command';
import { RefusalError } from '@forum/core/sync/errors';
import type { AccessEndReason, Cursor, Receipt } from '@forum/core/sync/protocol';
import { isInvalidDataError } from '../db/errors';
import { encodeAnnouncement, getAnnouncedDelta, type Announcement } from './announcement';
import { buildCommit } from './build-commit';
import type { CommitWriter } from './commit-writer';
import type { Delta } from './delta';
import type { CommitPlan, SyncEngineOptions } from './engine-types';
import { ForumReader } from './forum-reader';
import { CONFLICT_REFUSAL, type ForumHistory } from './history';
import type { ProcessBus } from './process-bus';

export interface Subscriber {
  deliverDelta: (delta: Delta, receipt?: Receipt) => void;
  endAccess: (reason: AccessEndReason) => void;
  /** Drops the socket. The device reconnects and catches up. */
  disconnect: () => void;
}

export interface ChannelDependencies extends SyncEngineOptions {
  history: ForumHistory;
  writer: CommitWriter;
  bus: ProcessBus;
}

interface CommitRequest<Plan> {
  commitId: string;
  actorId: string | null;
  /** Receives the receipt together with the changes. */
  sender?: Subscriber;
  /** Runs again after each version conflict. Returning `undefined` writes nothing. */
  createPlan: (context: { read: Reader; now: string }) => Promise<Plan | undefined> | Plan;
}

const MAX_COMMIT_ATTEMPTS = 20;

/**
 * One forum in one process. `ForumChannels` runs its operations one at a time, which keeps the invariant that every
 * subscriber has been sent everything up to `head`.
 */
export class ForumChannel {
  readonly subscribers = new Set<Subscriber>();
  readonly read: ForumReader;
  /** `undefined` before the first `refresh` and for a forum that does not exist. */
  head: Cursor | undefined;
  /** The `performance.now()` at which a delta last advanced `head`. */
  lastPublishTime = -Infinity;

  constructor(
    readonly forumId: string,
    private readonly dependencies: ChannelDependencies,
  ) {
    this.read = new ForumReader(dependencies.db.pool, forumId);
  }

  /** Delivers what other processes have committed. */
  async refresh(): Promise<void> {
    const { history, registry } = this.dependencies;
    const latest = (await history.readHeads([this.forumId])).get(this.forumId);
    if (latest?.commitId === this.head?.commitId) return;
    if (this.head && (await history.containsCursor(this.forumId, this.head))) {
      return this.publishDelta(await history.readChanges(this.forumId, this.head.version));
    }

    // First use, a deleted forum or a restored database: no delta leads from `head` to `latest`.
    for (const subscriber of this.subscribers) subscriber.disconnect();
    this.subscribers.clear();
    this.read.invalidateTables(registry.tables.values());
    this.head = latest;
  }

  /** Delivers another process's commit. Returns `false` if that takes a `refresh`. */
  deliverAnnouncement(announcement: Announcement): boolean {
    const delta = getAnnouncedDelta(announcement, this.head, this.dependencies.registry);
    if (delta) this.publishDelta(delta);
    return delta !== undefined;
  }

  async commit(request: CommitRequest<CommitPlan & { refusal?: string }>): Promise<void> {
    try {
      for (let attempt = 0; attempt < MAX_COMMIT_ATTEMPTS; attempt += 1) {
        if (await this.attemptCommit(request)) return;
        await this.refresh();
      }
    } catch (error) {
      if (!isInvalidDataError(error)) throw error;
      throw new RefusalError(CONFLICT_REFUSAL, { cause: error });
    }
    throw new Error(`Commit to forum ${this.forumId} conflicted ${MAX_COMMIT_ATTEMPTS} times`);
  }

  /** Returns `false` on a version conflict. */
  private async attemptCommit(request: CommitRequest<CommitPlan & { refusal?: string }>): Promise<boolean> {
    const { db, clock, writer, bus } = this.dependencies;
    const { commitId, actorId, sender } = request;
    const plan = await request.createPlan({ read: this.read, now: new Date(clock.now()).toISOString() });
    if (!plan) return true;

    const version = (this.head?.version ?? 0) + 1;
    const refusal = plan.refusal ?? null;
    const { writes, delta } = await buildCommit(db.pool, this.forumId, { version, commitId }, plan.changes);
    const receipt = { forum_id: this.forumId, id: commitId, version, actor_id: actorId, refusal };
    const notification = bus.createPayload(encodeAnnouncement(this.forumId, this.head, delta));
    if (!(await writer.writeCommit({ receipt, writes, notification }, plan.inTransaction))) return false;

    this.publishDelta(delta, sender, { commandId: commitId, refusal });
    return true;
  }

  private publishDelta(delta: Delta, sender?: Subscriber, receipt?: Receipt): void {
    this.head = delta.cursor;
    this.lastPublishTime = performance.now();
    this.read.invalidateTables([...delta.rows, ...delta.removals].map((entry) => entry.table));
    for (const subscriber of this.subscribers) {
      subscriber.deliverDelta(delta, subscriber === sender ? receipt : undefined);
    }
  }
}
