import type { Command } from './command';
import type { KeyScope } from './sealed';
import type { AnyTable, ReadableRow } from './table';

/** Where a sealed value is stored. With the forum's id, it is the cipher's associated data. */
export interface SealedLocation {
  tableName: string;
  rowId: string;
  columnName: string;
}

export type ListKeyRows = <T extends AnyTable>(table: T) => readonly ReadableRow<T>[];

/** The engine's view of the member's keys. */
export interface Sealer {
  /** The eager tables that hold key material. They have no sealed columns. */
  keyTables: readonly AnyTable[];
  /** Called with the confirmed rows whenever one of `keyTables` changes, before any other row is opened. */
  loadKeys: (listRows: ListKeyRows) => Promise<void>;
  /** Encrypts a JSON-compatible value with the current key of `scope`. Rejects if that key is unavailable. */
  sealValue: (location: SealedLocation, scope: KeyScope, value: unknown) => Promise<string>;
  /** Rejects if the key is unavailable or authentication fails. */
  openValue: (location: SealedLocation, ciphertext: string) => Promise<unknown>;
  /** Whether someone other than the active members may hold the current forum key. */
  needsKeyRotation: () => boolean;
  /** Builds the command that starts the next epoch. Sent ahead of the outbox while `needsKeyRotation` holds. */
  createKeyRotation: () => Promise<{ command: Command; args: unknown }>;
}
