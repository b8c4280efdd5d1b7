import * as z from '../zod';

/** The key that seals a value: the forum's, the actor's own, or the one shared with another member. */
export type KeyScope = 'forum' | 'account' | { pairWith: string };

export interface SealedOptions<Value> {
  /** Defaults to `'forum'`. A function receives the argument object that contains the value. */
  key?: KeyScope | ((siblingArgs: Record<string, unknown>, actorId: string) => KeyScope);
  /** Limit on the value's UTF-8 JSON encoding. Derived from the schema for a string with `max()`. */
  maxBytes?: number;
  /** Replaces a value that fails to open. Without it, the whole row is hidden. */
  fallback?: Value;
  /** Returns the typed text to offer back after a refusal. Defaults to every string in the value. */
  getTexts?(value: Value): string[];
}

export class SealedColumn<Schema extends z.ZodType = z.ZodType> {
  constructor(
    readonly schema: Schema,
    readonly maxBytes: number,
    readonly options: SealedOptions<unknown>,
  ) {}
}

/** A control character takes six bytes in JSON, the most of any UTF-16 code unit. */
const MAX_JSON_BYTES_PER_CHARACTER = 6;

/** Declares a column that devices encrypt. PostgreSQL stores it as `text not null`. */
export function defineSealed<Schema extends z.ZodType>(
  schema: Schema,
  options: SealedOptions<z.output<Schema>> = {},
): SealedColumn<Schema> {
  if (options.maxBytes !== undefined) return new SealedColumn(schema, options.maxBytes, options);
  if (!(schema instanceof z.ZodString) || schema.maxLength === null) {
    throw new Error('defineSealed requires options.maxBytes unless schema is a string with max()');
  }
  return new SealedColumn(schema, schema.maxLength * MAX_JSON_BYTES_PER_CHARACTER + 2, options);
}

/** Upper bound on the characters that the header, nonce and tag add to a ciphertext. */
const CIPHERTEXT_OVERHEAD = 160;

/** `<format version>.<key name>.<base64url payload>`. The forum key of epoch N is named `fN`. */
const CIPHERTEXT_PATTERN = /^1\.(?:f(\d{1,9})|[ap][\w-]{1,100})\.[\w-]{38,}$/;

/** A sealed argument as it travels to the server. */
export interface WireCiphertext {
  $sealed: string;
}

/** Returns the epoch of the forum key that sealed `ciphertext`, or `null` for any other key. */
export function getCiphertextEpoch(ciphertext: string): number | null {
  const epoch = CIPHERTEXT_PATTERN.exec(ciphertext)?.[1];
  return epoch === undefined ? null : Number(epoch);
}

type SealedContent = { plaintext: unknown } | { ciphertext: string };

/** A sealed argument as a command sees it. Only the engine reads `content`: plaintext on a device, else ciphertext. */
export class SealedValue {
  /** The row that the value is bound to. Assigned by `parseArgs`. */
  rowId = '';

  constructor(
    readonly table: SealedTable,
    readonly columnName: string,
    readonly column: SealedColumn,
    readonly content: SealedContent,
  ) {}

  toJSON(): never {
    throw new Error(`SealedValue for ${this.table.name}.${this.columnName} must not be serialized`);
  }
}

interface SealedTable {
  name: string;
  naturalKey: readonly string[] | undefined;
}

function isWireCiphertext(input: unknown): input is WireCiphertext {
  return typeof input === 'object' && input !== null && '$sealed' in input && typeof input.$sealed === 'string';
}

/** Builds the argument schema of a sealed column. It validates plaintext by content and ciphertext by size. */
export function createSealedArgSchema(table: SealedTable, columnName: string, column: SealedColumn): z.ZodType {
  const maxCiphertextLength = Math.ceil((column.maxBytes * 4) / 3) + CIPHERTEXT_OVERHEAD;
  return z.unknown().transform((input, context) => {
    if (isWireCiphertext(input)) {
      const ciphertext = input.$sealed;
      if (ciphertext.length > maxCiphertextLength || !CIPHERTEXT_PATTERN.test(ciphertext)) {
        context.addIssue('This text is too long or damaged.');
      }
      return new SealedValue(table, columnName, column, { ciphertext });
    }
    const result = column.schema.safeParse(input);
    for (const { message, path } of result.error?.issues ?? []) context.addIssue({ code: 'custom', message, path });
    if (result.success && new TextEncoder().encode(JSON.stringify(result.data)).length > column.maxBytes) {
      context.addIssue('This is too long.');
    }
    return new SealedValue(table, columnName, column, { plaintext: result.data });
  });
}
