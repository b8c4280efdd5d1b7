import { isEqual } from 'es-toolkit/predicate/isEqual';
import { DeviceStorageError, RefusalError } from '../errors';
import type { BackfillFrame, ChangesFrame } from '../protocol';
import type { SyncClientOptions } from '../sync-client-types';
import { getPartition, type AnyTable, type RawRow } from '../table';
import { advanceBackfill, advanceCheckpoint, CHECKPOINT_KEY, type Checkpoint } from './checkpoint';
import { ConfirmedRows } from './confirmed-rows';
import {
  appendEntry,
  applyReceipt,
  diffOutbox,
  EMPTY_OUTBOX,
  readOutbox,
  type Outbox,
  type OutboxEntry,
} from './outbox';
import { Overlay } from './overlay';
import { isRowVisible } from './segment';
import { getSegmentKey } from './segment-keys';
import { SegmentStore, type ChangedSegments, type RowEdits } from './segment-store';

/** The server time by which every row that was evicted since the last rebuild is due for deletion. */
const EVICTION_DUE_TIME_KEY = 'sync/eviction-due-time';

interface ReplicaHandlers {
  /** Called after the visible rows of `tables`, the outbox or the checkpoint changed. */
  onPublished: (tables: ReadonlySet<AnyTable>) => void;
  /** Called after this tab wrote to storage. */
  onStored: (segments: ChangedSegments) => void;
}

/**
 * The state of one forum on one device. Every change to it holds one lock across all tabs, reaches storage first, and
 * becomes visible in a single synchronous step.
 */
export class Replica {
  checkpoint: Checkpoint | undefined;
  outbox = EMPTY_OUTBOX;
  overlay: Overlay;
  /** The visible rows of the tables that are in memory. */
  readonly views = new Map<AnyTable, readonly RawRow[]>();

  private readonly store: SegmentStore;
  private readonly confirmed: ConfirmedRows;
  private publishedBackfillBounds: Checkpoint['backfillBounds'] = {};

  constructor(
    private readonly options: SyncClientOptions,
    private readonly handlers: ReplicaHandlers,
  ) {
    this.store = new SegmentStore(options);
    this.confirmed = new ConfirmedRows(options, this.store);
    this.overlay = new Overlay(this.confirmed, options);
  }

  /** Reads storage: at start, and after another tab wrote `segments`. */
  reload(segments: ChangedSegments): Promise<void> {
    return this.runExclusive(async () => {
      [this.checkpoint, this.outbox] = await Promise.all([
        this.readCheckpoint(),
        readOutbox(this.options, this.outbox),
        this.store.invalidateSegments(segments),
      ]);
      await this.replayOutbox(segments);
    });
  }

  async isBehindStorage(): Promise<boolean> {
    return !isEqual(this.checkpoint, await this.readCheckpoint());
  }

  loadTable(table: AnyTable): Promise<void> {
    return this.runExclusive(async () => {
      await this.confirmed.loadWholeTable(table);
      this.publish(this.overlay, [table]);
    });
  }

  /** Runs a queued command on the visible rows and stores it. A refusal here stores nothing. */
  enqueue(entry: OutboxEntry): Promise<void> {
    return this.runExclusive(async () => {
      await this.adoptStoredOutbox();
      const overlay = this.overlay.clone();
      await this.applyEntry(overlay, entry);
      await this.writeOutbox(appendEntry(this.options, this.outbox, entry));
      this.publish(overlay, overlay.changedTables);
    });
  }

  /** Removes a command from the outbox or from the refused commands. */
  discardCommand(commandId: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.adoptStoredOutbox();
      await this.writeOutbox({
        entries: this.outbox.entries.filter(({ stored }) => stored.id !== commandId),
        refusedCommands: this.outbox.refusedCommands.filter(({ id }) => id !== commandId),
      });
      await this.replayOutbox([]);
    });
  }

  evictRows(rows: readonly { table: AnyTable; id: string }[], dueTime: number): Promise<void> {
    return this.runExclusive(async () => {
      const removals: RowEdits['removals'] = [];
      const segmentKeys: string[] = [];
      for (const { table, id } of rows) {
        const row = await this.confirmed.findPagedRow(table, id);
        if (!row) continue;
        const locator = { id, sequence: row.sequence, partition: getPartition(table, row) };
        removals.push([table.name, locator]);
        segmentKeys.push(getSegmentKey(table, locator));
      }
      if (removals.length === 0) return;
      const latestDueTime = Math.max(dueTime, await this.readEvictionDueTime());
      // Another tab may have written these segments without its broadcast having arrived.
      await this.store.invalidateSegments(segmentKeys);
      const segments = await this.store.writeRows(
        { removals, rows: [] },
        [[EVICTION_DUE_TIME_KEY, latestDueTime]],
        false,
      );
      this.handlers.onStored(segments);
      await this.replayOutbox(segments);
    });
  }

  /** Whether a row was evicted that is not due at `serverTime`, as happens if the device's clock was ahead. */
  async hasEvictedEarly(serverTime: number): Promise<boolean> {
    return serverTime < (await this.readEvictionDueTime());
  }

  applyChanges(frame: ChangesFrame): Promise<void> {
    return this.runExclusive(async () => {
      if (frame.receipt) await this.adoptStoredOutbox();
      const outbox = frame.receipt ? applyReceipt(this.outbox, frame.receipt) : this.outbox;
      const checkpoint = advanceCheckpoint(this.checkpoint, frame, this.options.registry);
      await this.writeRows(frame, checkpoint, outbox, frame.generation !== undefined);
    });
  }

  applyBackfill(frame: BackfillFrame): Promise<void> {
    return this.runExclusive(async () => {
      const edits: RowEdits = { removals: [], rows: frame.rows.map((row) => [frame.table, row]) };
      await this.writeRows(edits, this.checkpoint && advanceBackfill(this.checkpoint, frame), this.outbox, false);
    });
  }

  private runExclusive(task: () => Promise<void>): Promise<void> {
    return this.options.platform.tabs.runExclusive('sync-replica', task);
  }

  private async readCheckpoint(): Promise<Checkpoint | undefined> {
    const [checkpoint] = await this.options.storage.getMany([CHECKPOINT_KEY]);
    return checkpoint as Checkpoint | undefined;
  }

  private async readEvictionDueTime(): Promise<number> {
    const [dueTime = 0] = (await this.options.storage.getMany([EVICTION_DUE_TIME_KEY])) as [number?];
    return dueTime;
  }

  /** Picks up another tab's change to the outbox whose broadcast has not arrived yet. */
  private async adoptStoredOutbox(): Promise<void> {
    const outbox = await readOutbox(this.options, this.outbox);
    if (outbox === this.outbox) return;
    this.outbox = outbox;
    await this.replayOutbox([]);
  }

  private async writeOutbox(outbox: Outbox): Promise<void> {
    try {
      await this.options.storage.writeBatch(diffOutbox(this.outbox, outbox));
    } catch (cause) {
      throw new DeviceStorageError({ cause });
    }
    this.outbox = outbox;
    this.handlers.onStored([]);
  }

  /** Stores rows, checkpoint and outbox together, so that a crash never separates a command from its result. */
  private async writeRows(
    edits: RowEdits,
    checkpoint: Checkpoint | undefined,
    outbox: Outbox,
    isRebuild: boolean,
  ): Promise<void> {
    const otherEntries = [[CHECKPOINT_KEY, checkpoint ?? null] as const, ...diffOutbox(this.outbox, outbox)];
    if (isRebuild) otherEntries.push([EVICTION_DUE_TIME_KEY, null]);
    const segments = await this.store.writeRows(edits, otherEntries, isRebuild);
    this.checkpoint = checkpoint;
    this.outbox = outbox;
    this.handlers.onStored(segments);
    await this.replayOutbox(segments);
  }

  private async applyEntry(overlay: Overlay, { stored, call }: OutboxEntry): Promise<void> {
    if (call?.command.offline === 'queue') await overlay.applyCommand(call.command, call.args, stored.issuedAt);
  }

  private async replayOutbox(segments: ChangedSegments): Promise<void> {
    const tables = await this.confirmed.refresh(segments);
    const overlay = new Overlay(this.confirmed, this.options);
    for (const entry of this.outbox.entries) {
      // Only the server refuses a queued command. Until it does, the command has no visible effect.
      await this.applyEntry(overlay, entry).catch((error: unknown) => {
        if (!(error instanceof RefusalError)) this.options.platform.logError('Replaying a command failed', error);
      });
    }
    this.publish(overlay, [...tables, ...this.overlay.changedTables, ...overlay.changedTables]);
  }

  /** A backfill that ends with an empty page changes no row, but it changes `hasMore` of the table's pages. */
  private listBackfilledTables(): AnyTable[] {
    return Object.keys(this.publishedBackfillBounds)
      .filter((name) => this.checkpoint?.backfillBounds[name] === undefined)
      .flatMap((name) => this.options.registry.tables.get(name) ?? []);
  }

  private publish(overlay: Overlay, changedTables: readonly AnyTable[]): void {
    const tables = new Set([...changedTables, ...this.listBackfilledTables()]);
    this.publishedBackfillBounds = this.checkpoint?.backfillBounds ?? {};
    this.overlay = overlay;
    for (const table of tables) {
      const confirmedRows = this.confirmed.getWholeTable(table);
      if (!confirmedRows) continue;
      const visibleRows = overlay.mergeWholeTable(table, confirmedRows).filter((row) => isRowVisible(table, row));
      this.views.set(table, visibleRows);
    }
    this.handlers.onPublished(tables);
  }
}
