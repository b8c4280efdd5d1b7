import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, Platform, Unsubscribe } from '../platform';
import type * as z from '../zod';
import type { Command } from './command';
import type { AccessEndReason } from './protocol';
import type { Registry } from './registry';
import type { Sealer } from './sealer';
import type { AnyTable, ReadableRow, Row, Where } from './table';

export interface SyncClientOptions {
  platform: Platform;
  /** Stores JSON-compatible values, encrypted under the device's key. The engine uses the keys that start `sync/`. */
  storage: KeyValueStorage<unknown>;
  registry: Registry;
  sealer: Sealer;
  forumId: string;
  memberId: string;
  getToken: () => string;
  /** Called when the server ends this device's access. The engine has stopped connecting by then. */
  onAccessEnded: (reason: AccessEndReason) => void;
}

/** A queued command that the server refused. It is kept until dismissed, so that its text is not lost. */
export interface RefusedCommand {
  id: string;
  name: string;
  args: unknown;
  issuedAt: string;
  reason: string;
  /** The text in its sealed arguments. */
  texts: string[];
}

export interface SyncStatus {
  /** `'connecting'` lasts until the first attempt ends. `'outdated'` means that the server needs a newer app. */
  connection: 'connecting' | 'online' | 'offline' | 'outdated';
  /** Whether the replica holds the forum: every table but the paged ones, as of some moment. */
  hasSnapshot: boolean;
  /** Whether older rows of paged tables are still arriving. */
  isBackfilling: boolean;
  /** Whether the last attempt to store received rows failed, as on a full device. */
  hasStorageFailure: boolean;
  pendingCount: number;
  refusedCommands: readonly RefusedCommand[];
}

export type PageOrder = 'newest-first' | 'oldest-first';

export interface PageQuery<T extends AnyTable> {
  /** A value of the table's `partitionBy` column. Omit it to read across partitions. */
  partition?: string;
  limit: number;
  /** Exclusive bounds on `sequence`. */
  before?: number;
  after?: number;
  /** The end of the range that the page starts from. Defaults to `'newest-first'`. */
  order?: PageOrder;
  filter?: (row: Row<T>) => boolean;
}

export interface Page<T extends AnyTable> {
  /** In the query's `order`. */
  rows: readonly Row<T>[];
  /** Whether further matching rows may exist, on the device or still on the server. */
  hasMore: boolean;
}

/** Receives the next rows of a scan, and returns whether the scan continues. */
export type RowVisitor<VisitedRow> = (rows: readonly VisitedRow[]) => Promise<boolean> | boolean;

/** One member's forum on one device: confirmed rows with the pending commands applied on top. */
export interface SyncClient {
  forumId: string;
  memberId: string;
  status: Pick<StoreApi<SyncStatus>, 'getState' | 'getInitialState' | 'subscribe'>;

  /**
   * Resolves once an `offline: 'queue'` command is stored on the device, or an `offline: 'reject'` command is applied
   * by the server. Rejects with `ZodError`, `RefusalError`, `ConnectionRequiredError` or `DeviceStorageError`.
   */
  execute: <Schema extends z.ZodType>(command: Command<Schema>, args: z.input<Schema>) => Promise<void>;
  dismissRefusedCommand: (commandId: string) => Promise<void>;
  /**
   * Erases rows of paged tables from this device alone. The server must delete them too once its time, in milliseconds,
   * reaches `dueTime`. If the next connection shows an earlier time, the replica is rebuilt.
   */
  evictRows: (rows: readonly { table: AnyTable; id: string }[], dueTime: number) => Promise<void>;

  /**
   * Returns every row of an eager or loaded lazy table in creation order, else `undefined`. The array and its rows
   * keep their identity until they change.
   */
  getLoadedRows: <T extends AnyTable>(table: T) => readonly Row<T>[] | undefined;
  /** Loads a lazy table. Returns the same promise on every call. */
  loadTable: (table: AnyTable) => Promise<void>;
  /** Returns the matching rows of any table in creation order. On a paged table it scans the partition. */
  listRows: <T extends AnyTable>(table: T, where?: Where<T>) => Promise<readonly Row<T>[]>;
  getRow: <T extends AnyTable>(table: T, id: string) => Promise<Row<T> | undefined>;
  /** Like `getRow`, but also returns a row that is hidden because its sealed columns do not open. */
  getReadableRow: <T extends AnyTable>(table: T, id: string) => Promise<ReadableRow<T> | undefined>;
  readPage: <T extends AnyTable>(table: T, query: PageQuery<T>) => Promise<Page<T>>;
  /**
   * Passes the device's rows of a paged table to `visitRows` in small batches, newest first, until it returns false.
   * Unlike the other reads it caches nothing, so its memory does not grow with the table.
   */
  scanRows: <T extends AnyTable>(table: T, visitRows: RowVisitor<Row<T>>) => Promise<void>;
  /** Calls `listener` after the visible rows of `table` change. */
  subscribeToTable: (table: AnyTable, listener: () => void) => Unsubscribe;

  generateId: () => string;
  /** The server's time in milliseconds, estimated from this device's clock and the last measured offset. */
  getServerTime: () => number;
  /** Resolves once the outbox is empty and the replica holds everything that the server had committed by the call. */
  waitUntilSynced: () => Promise<void>;
  close: () => Promise<void>;
}
