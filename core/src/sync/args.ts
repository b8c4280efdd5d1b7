import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type * as z from '../zod';
import type { Command } from './command';
import { deriveRowId } from './ids';
import { SealedValue, type KeyScope, type WireCiphertext } from './sealed';
import type { Sealer } from './sealer';

interface SealedArg {
  value: SealedValue;
  /** The object that contains `value`. */
  siblingArgs: Record<string, unknown>;
}

export interface ParsedArgs {
  args: unknown;
  sealedArgs: SealedArg[];
}

function findSealedArgs(node: unknown): SealedArg[] {
  if (Array.isArray(node)) return node.flatMap(findSealedArgs);
  if (!isPlainObject(node)) return [];
  return Object.values(node).flatMap((value: unknown) =>
    value instanceof SealedValue ? [{ value, siblingArgs: node }] : findSealedArgs(value),
  );
}

/** Validates `input` and binds each sealed argument to its row. Throws `ZodError`. */
export function parseArgs(command: Command, input: unknown, actorId: string): ParsedArgs {
  const args: z.output<typeof command.args> = command.args.parse(input);
  const sealedArgs = findSealedArgs(args);
  for (const { value, siblingArgs } of sealedArgs) {
    value.rowId = value.table.naturalKey
      ? deriveRowId(value.table, { memberId: actorId, ...siblingArgs })
      : String(siblingArgs.id);
  }
  return { args, sealedArgs };
}

export function getKeyScope({ value, siblingArgs }: SealedArg, actorId: string): KeyScope {
  const { key = 'forum' } = value.column.options;
  return typeof key === 'function' ? key(siblingArgs, actorId) : key;
}

function replaceSealedValues(node: unknown, ciphertexts: ReadonlyMap<SealedValue, WireCiphertext>): unknown {
  if (node instanceof SealedValue) return ciphertexts.get(node);
  if (Array.isArray(node)) return node.map((item) => replaceSealedValues(item, ciphertexts));
  if (!isPlainObject(node)) return node;
  return Object.fromEntries(Object.entries(node).map(([name, item]) => [name, replaceSealedValues(item, ciphertexts)]));
}

export function getPlaintext({ value }: SealedArg): unknown {
  if (!('plaintext' in value.content)) throw new Error(`Sealed argument "${value.columnName}" holds no plaintext`);
  return value.content.plaintext;
}

/** Returns the arguments as they are sent: each sealed value replaced by its ciphertext under the current keys. */
export async function sealArgs({ args, sealedArgs }: ParsedArgs, sealer: Sealer, actorId: string): Promise<unknown> {
  const entries = sealedArgs.map(async (sealedArg): Promise<[SealedValue, WireCiphertext]> => {
    const { value } = sealedArg;
    const location = { tableName: value.table.name, rowId: value.rowId, columnName: value.columnName };
    const ciphertext = await sealer.sealValue(location, getKeyScope(sealedArg, actorId), getPlaintext(sealedArg));
    return [value, { $sealed: ciphertext }];
  });
  return replaceSealedValues(args, new Map(await Promise.all(entries)));
}
