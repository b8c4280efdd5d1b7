import * as z from '../zod';
import { idSchema, instantSchema } from './column-types';
import type { RawRow } from './table';

export const SYNC_PATH = '/api/sync';
export const PROTOCOL_VERSION = 1;
export const MAX_FRAME_BYTES = 16 * 1024 * 1024;

/**
 * A row's `sequence` is `version * MAX_CHANGES_PER_COMMIT + index among the commit's new rows`, so only changes that
 * create a row count. Part of the stored format.
 */
export const MAX_CHANGES_PER_COMMIT = 65_536;

/** A position in a forum's history. `commitId` tells a restored database from the one that issued the cursor. */
const cursorSchema = z.object({ version: z.int().min(0), commitId: idSchema });
export type Cursor = z.output<typeof cursorSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.int(),
    token: z.string().max(2048),
    forumId: idSchema,
    /** `null` requests a rebuild. */
    generation: z.string().max(64).nullable(),
    cursor: cursorSchema.nullable(),
    /** The forum's `restoredAt` in the device's replica, if it has one. */
    restoredAt: instantSchema.nullish(),
    /** The head of the outbox, whose receipt may have been lost. */
    pendingCommandId: idSchema.nullable(),
  }),
  z.object({
    type: z.literal('command'),
    id: idSchema,
    name: z.string().max(100),
    args: z.unknown(),
    /** Sent with values under a pair key: the newest version among the device's `members` rows when it sealed them. */
    membersVersion: z.int().min(0).optional(),
  }),
  z.object({ type: z.literal('backfill'), table: z.string().max(100), before: z.int().min(0) }),
  /** With `flush`, the server sends everything committed so far before it answers. */
  z.object({ type: z.literal('ping'), id: z.int(), flush: z.boolean() }),
]);

export type ClientFrame = z.output<typeof clientFrameSchema>;
export type HelloFrame = Extract<ClientFrame, { type: 'hello' }>;
export type CommandFrame = Extract<ClientFrame, { type: 'command' }>;

export interface Receipt {
  commandId: string;
  /** The reason, if the command was refused. */
  refusal: string | null;
}

/** What a device needs to find a stored row. */
export interface RowLocator {
  id: string;
  sequence: number;
  partition: string;
}

/** Removals apply before rows. */
export interface ChangesFrame {
  type: 'changes';
  /** Set when the changes replace the replica. They then hold every table but the paged ones. */
  generation?: string;
  cursor?: Cursor;
  removals: [table: string, locator: RowLocator][];
  rows: [table: string, row: RawRow][];
  receipt?: Receipt;
}

/** Rows that belong to the next `changes` frame, sent ahead so that no frame outlasts the heartbeat on a slow link. */
interface PartialRowsFrame {
  type: 'partial-rows';
  rows: ChangesFrame['rows'];
}

export interface BackfillFrame {
  type: 'backfill';
  table: string;
  /** Newest first. */
  rows: RawRow[];
  isLast: boolean;
}

/** Why a command got no receipt. The device keeps it at the head of the outbox. */
export type RetryReason = 'stale-key' | 'unavailable' | 'outdated';

export type AccessEndReason = 'token-expired' | 'device-revoked' | 'membership-ended';

export type ServerFrame =
  | ChangesFrame
  | PartialRowsFrame
  | BackfillFrame
  | { type: 'ready' }
  | { type: 'retry'; reason: RetryReason }
  | { type: 'pong'; id: number; serverTime: number }
  | { type: 'access-ended'; reason: AccessEndReason };
