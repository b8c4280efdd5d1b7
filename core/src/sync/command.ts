import type * as z from '../zod';
import type { Change } from './changes';
import type { Forum, Member } from './system-tables';
import type { AnyTable, ReadableRow, Where } from './table';

/**
 * Reads the actor's forum, and no other. On a device it returns the rows that the member has received. On the server
 * it returns rows of every audience, so a command checks the actor's right to a private row itself.
 */
export interface Reader {
  getRow: <T extends AnyTable>(table: T, id: string) => Promise<ReadableRow<T> | undefined>;
  /** Returns the matching rows in creation order. */
  listRows: <T extends AnyTable>(table: T, where?: Where<T>) => Promise<readonly ReadableRow<T>[]>;
}

export interface CommandContext {
  read: Reader;
  /** The active member who issued the command. */
  actor: Member;
  forum: Forum;
  /** The server's time, as an instant. A device estimates it when the command is issued. */
  now: string;
}

interface AuditOptions<Args> {
  /** Completes a sentence that starts with the actor's name: "scheduled a meeting". */
  summary: string;
  /**
   * Who sees the event besides its actor. By default the Moderator does only if the command changed a row that the
   * whole forum or the Moderator's office receives, so events about private rows are private.
   */
  visibility?: 'moderator' | 'actor';
  /** `'hourly'` records one event per actor, target and clock hour. For autosaves. */
  frequency?: 'hourly';
  /** Defaults to `args.id`. */
  getTargetId?(args: Args): string | null;
}

/** A call in a device's outbox. */
export interface QueuedCall {
  name: string;
  args: Readonly<Record<string, unknown>>;
}

interface CommandOptions<Schema extends z.ZodType> {
  /**
   * Holds every new id and sealed value. A sealed argument comes from `table.args`. The object that contains it also
   * contains its row's `id` or natural key, where a `memberId` key column defaults to the actor.
   */
  args: Schema;
  /** `'queue'` shows the result at once and syncs later. `'reject'` waits for the server and needs a connection. */
  offline: 'queue' | 'reject';
  /** `'none'` is for read markers and meeting timers. */
  audit: AuditOptions<z.output<Schema>> | 'none';
  /** Runs on the device and again on the server. Deterministic; throws `RefusalError` to refuse. */
  run(context: CommandContext, args: z.output<Schema>): Promise<Change[]> | Change[];
  /** Combines two consecutive unsent calls into one, or returns `undefined` to keep both. For autosaves. */
  coalesce?(earlier: z.input<Schema>, later: z.input<Schema>): z.input<Schema> | undefined;
  /**
   * Whether this call undoes `earlier`, which is still in the outbox. This call is then also sent in place of `earlier`,
   * whose content never leaves the device, so running it twice must be harmless.
   */
  retracts?(args: z.output<Schema>, earlier: QueuedCall): boolean;
}

export interface Command<Schema extends z.ZodType = z.ZodType> extends CommandOptions<Schema> {
  kind: 'command';
  name: string;
}

/** `name` is `<target type>.<past participle>`. It is stored in outboxes and audit events, so it never changes. */
export function defineCommand<Schema extends z.ZodType>(
  name: `${string}.${string}`,
  options: CommandOptions<Schema>,
): Command<Schema> {
  return { kind: 'command', name, ...options };
}

/** An audited action that the server records outside any command, such as joining. */
export interface ServerAction {
  kind: 'server-action';
  name: string;
  audit: { summary: string };
}

export function defineServerAction(name: `${string}.${string}`, summary: string): ServerAction {
  return { kind: 'server-action', name, audit: { summary } };
}
