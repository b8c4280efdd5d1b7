import type { Clock } from '@forum/core/platform';
import type { Change } from '@forum/core/sync/changes';
import type { Command, CommandContext, Reader, ServerAction } from '@forum/core/sync/command';
import type { AccessEndReason, RetryReason } from '@forum/core/sync/protocol';
import type { Registry } from '@forum/core/sync/registry';
import type { FastifyBaseLogger } from 'fastify';
import type { Transaction } from 'kysely';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Database, Tables } from '../db/database';

/** What one commit writes. */
export interface CommitPlan {
  changes: Change[];
  /** Further SQL for the same transaction, on tables that are not forum tables. Runs before `changes` are written. */
  inTransaction?: (transaction: Transaction<Tables>) => Promise<void>;
}

export interface ServerCommitPlan extends CommitPlan {
  audit?: { action: ServerAction; actorId: string; targetId?: string; isPrivate?: boolean };
}

/** Reads a forum and decides what to write. It runs again if another process commits first, so it has no side effects. */
export type Planner<Plan extends ServerCommitPlan> = (context: { read: Reader; now: string }) => Promise<Plan> | Plan;

/**
 * Server-only work that commits together with a command, such as writing a row under the server's secret. `run` reaches
 * the database only through `context.read` and `inTransaction`: any other error from it refuses the command.
 */
export interface CommandEffect<Schema extends z.ZodType = z.ZodType> {
  command: Command<Schema>;
  run(context: CommandContext, args: z.output<Schema>): Promise<CommitPlan> | CommitPlan;
}

export function defineCommandEffect<Schema extends z.ZodType>(
  command: Command<Schema>,
  run: CommandEffect<Schema>['run'],
): CommandEffect<Schema> {
  return { command, run };
}

type AuthenticationFailure = Exclude<AccessEndReason, 'membership-ended'>;

export type SocketAuthentication = { userId: string; deviceId: string } | { failure: AuthenticationFailure };

export interface DeviceDisconnection {
  deviceId: string;
  reason: AuthenticationFailure;
}

/** A command that was applied or refused has a receipt. */
export type CommandOutcome = 'receipt' | RetryReason;

export interface SyncEngineOptions {
  db: Database;
  registry: Registry;
  effects: readonly CommandEffect[];
  clock: Clock;
  logger: FastifyBaseLogger;
  authenticate: (token: string) => Promise<SocketAuthentication>;
  /** Returns those of `deviceIds` that `authenticate` would no longer accept, whatever their token. */
  findDisconnections: (deviceIds: string[]) => Promise<DeviceDisconnection[]>;
  observeCommand?: (outcome: CommandOutcome, durationMs: number) => void;
}

export interface SyncEngine {
  /** Takes over a socket opened at `SYNC_PATH`. */
  acceptSocket: (socket: WebSocket) => void;
  /**
   * Commits changes that the server originates, delivers them, and returns the plan that was committed. An empty plan
   * writes nothing. Rejects with `RefusalError` if the planner refuses, a constraint fails or the forum is missing.
   */
  commit: <Plan extends ServerCommitPlan>(forumId: string, planner: Planner<Plan>) => Promise<Plan>;
  /** Like `commit`, for a forum that does not exist yet. */
  createForum: <Plan extends ServerCommitPlan>(forumId: string, planner: Planner<Plan>) => Promise<Plan>;
  /** Deletes every row of the forum if `authorize` does not throw, and ends its members' access. */
  deleteForum: (forumId: string, authorize: (read: Reader) => Promise<void>) => Promise<void>;
  /** Closes the device's sockets in every process. Call it after revoking or locking the device in the database. */
  disconnectDevice: (deviceId: string, reason?: AuthenticationFailure) => Promise<void>;
  getSocketCount: () => number;
  close: () => Promise<void>;
}
