import { isEqual } from 'es-toolkit/predicate/isEqual';
import { getPlaintext, parseArgs, type ParsedArgs } from '../args';
import type { Command } from '../command';
import type { Receipt } from '../protocol';
import type { RefusedCommand, SyncClientOptions } from '../sync-client-types';
import type { StorageEntry } from './segment-store';

const ORDER_KEY = 'sync/outbox';
const REFUSED_KEY = 'sync/refused';
const getEntryKey = (id: string): string => `${ORDER_KEY}/${id}`;

/** The stored form of a command: its arguments as the caller passed them, not yet sealed. */
export interface StoredCommand {
  id: string;
  name: string;
  args: unknown;
  issuedAt: string;
}

export interface OutboxEntry {
  stored: StoredCommand;
  /** `undefined` if this version of the app does not accept the stored command. */
  call: (ParsedArgs & { command: Command }) | undefined;
}

/** An immutable state of the outbox. */
export interface Outbox {
  entries: readonly OutboxEntry[];
  refusedCommands: readonly RefusedCommand[];
}

export const EMPTY_OUTBOX: Outbox = { entries: [], refusedCommands: [] };

function createOutboxEntry({ registry, memberId }: SyncClientOptions, stored: StoredCommand): OutboxEntry {
  const command = registry.commands.get(stored.name);
  try {
    return { stored, call: command && { command, ...parseArgs(command, stored.args, memberId) } };
  } catch {
    return { stored, call: undefined };
  }
}

/** Reads the stored outbox. Returns `known` itself if no other tab has changed it. */
export async function readOutbox(options: SyncClientOptions, known: Outbox): Promise<Outbox> {
  const values = await options.storage.getMany([ORDER_KEY, REFUSED_KEY]);
  const [ids = [], refusedCommands = []] = values as [string[]?, RefusedCommand[]?];
  const entries = new Map(known.entries.map((entry) => [entry.stored.id, entry]));
  if (isEqual(ids, [...entries.keys()]) && isEqual(refusedCommands, known.refusedCommands)) return known;

  const newCommands = await options.storage.getMany(ids.filter((id) => !entries.has(id)).map(getEntryKey));
  for (const stored of newCommands as StoredCommand[]) entries.set(stored.id, createOutboxEntry(options, stored));
  return { entries: ids.flatMap((id) => entries.get(id) ?? []), refusedCommands };
}

/** Returns the storage writes that turn `before` into `after`. */
export function diffOutbox(before: Outbox, after: Outbox): StorageEntry[] {
  const writes: StorageEntry[] = [];
  if (before.refusedCommands !== after.refusedCommands) writes.push([REFUSED_KEY, after.refusedCommands]);
  if (before.entries === after.entries) return writes;

  const removedEntries = new Set(before.entries);
  for (const entry of after.entries) {
    const isNew = !removedEntries.delete(entry);
    if (isNew) writes.push([getEntryKey(entry.stored.id), entry.stored]);
  }
  for (const { stored } of removedEntries) writes.push([getEntryKey(stored.id), null]);
  return [...writes, [ORDER_KEY, after.entries.map(({ stored }) => stored.id)]];
}

/** Appends `entry`, coalesced with the last entry where its command allows. The head may be in flight, so it stays. */
export function appendEntry(options: SyncClientOptions, outbox: Outbox, entry: OutboxEntry): Outbox {
  const { stored, call } = entry;
  const last = outbox.entries.length > 1 ? outbox.entries.at(-1)?.stored : undefined;
  const args = last?.name === stored.name ? call?.command.coalesce?.(last.args, stored.args) : undefined;
  if (args === undefined) return { ...outbox, entries: [...outbox.entries, entry] };
  return { ...outbox, entries: [...outbox.entries.slice(0, -1), createOutboxEntry(options, { ...stored, args })] };
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return value === '' ? [] : [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}

function listTexts({ stored, call }: OutboxEntry): string[] {
  if (!call) return listStrings(stored.args);
  return call.sealedArgs.flatMap((sealedArg) => {
    const { options } = sealedArg.value.column;
    const plaintext = getPlaintext(sealedArg);
    return listStrings(options.getTexts ? options.getTexts(plaintext) : plaintext);
  });
}

/** Removes the command of `receipt`. A refused queued command is kept for the member to see. */
export function applyReceipt(outbox: Outbox, { commandId, refusal }: Receipt): Outbox {
  const entry = outbox.entries.find(({ stored }) => stored.id === commandId);
  if (!entry) return outbox;
  const entries = outbox.entries.filter((other) => other !== entry);
  // The caller of an `offline: 'reject'` command gets the refusal as an error and still holds the text.
  if (refusal === null || entry.call?.command.offline === 'reject') return { ...outbox, entries };
  const refusedCommand = { ...entry.stored, reason: refusal, texts: listTexts(entry) };
  return { entries, refusedCommands: [...outbox.refusedCommands, refusedCommand] };
}
