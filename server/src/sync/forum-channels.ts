import { Mutex } from 'async-mutex';
import type { Announcement } from './announcement';
import { ForumChannel, type ChannelDependencies } from './forum-channel';

/** A forum that advanced this recently is not polled: its head would differ only by the commits in flight. */
const MIN_POLLED_IDLE_MS = 1000;

interface ChannelEntry {
  channel: ForumChannel;
  mutex: Mutex;
  taskCount: number;
  isRefreshQueued: boolean;
}

/** The forums that have a socket or a running operation in this process. */
export class ForumChannels {
  private readonly entries = new Map<string, ChannelEntry>();

  constructor(private readonly dependencies: ChannelDependencies) {}

  /** Runs `task` after every earlier task of the same forum has finished. */
  async runExclusive<Result>(
    forumId: string,
    task: (channel: ForumChannel) => Promise<Result> | Result,
  ): Promise<Result> {
    const entry = this.entries.get(forumId) ?? this.createEntry(forumId);
    entry.taskCount += 1;
    try {
      return await entry.mutex.runExclusive(() => task(entry.channel));
    } finally {
      entry.taskCount -= 1;
      if (entry.taskCount === 0 && entry.channel.subscribers.size === 0) this.entries.delete(forumId);
    }
  }

  handleAnnouncement(announcement: Announcement): void {
    const { forumId } = announcement.header;
    if (!this.entries.has(forumId)) return;
    this.runExclusive(forumId, (channel) => {
      if (!channel.deliverAnnouncement(announcement)) this.requestRefresh(forumId);
    }).catch((error: unknown) => this.dependencies.logger.warn({ err: error, forumId }, 'Delivering a commit failed'));
  }

  /** Queues a refresh of the forum, if this process holds it. A failed refresh is repeated by the next poll. */
  private requestRefresh(forumId: string): void {
    const entry = this.entries.get(forumId);
    if (!entry || entry.isRefreshQueued) return;
    entry.isRefreshQueued = true;
    this.runExclusive(forumId, (channel) => {
      entry.isRefreshQueued = false;
      return channel.refresh();
    }).catch((error: unknown) => this.dependencies.logger.warn({ err: error, forumId }, 'Forum refresh failed'));
  }

  /** Finds commits whose notification was lost, as when the listening connection stalls. */
  async pollHeads(): Promise<void> {
    const forumIds = [...this.entries.values()]
      .filter(({ channel }) => performance.now() - channel.lastPublishTime >= MIN_POLLED_IDLE_MS)
      .map(({ channel }) => channel.forumId);
    if (forumIds.length === 0) return;
    const heads = await this.dependencies.history.readHeads(forumIds);
    for (const forumId of forumIds) {
      const knownHead = this.entries.get(forumId)?.channel.head;
      if (heads.get(forumId)?.commitId !== knownHead?.commitId) this.requestRefresh(forumId);
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([...this.entries.keys()].map((forumId) => this.runExclusive(forumId, () => undefined)));
  }

  private createEntry(forumId: string): ChannelEntry {
    const channel = new ForumChannel(forumId, this.dependencies);
    const entry = { channel, mutex: new Mutex(), taskCount: 0, isRefreshQueued: false };
    this.entries.set(forumId, entry);
    return entry;
  }
}
