import { v4, v5 } from 'uuid';
import type { CryptoProvider } from '../platform';

/** Part of the stored format: changing it changes every derived id. */
const DERIVED_ID_NAMESPACE = '6f1d0c52-8a47-4b1e-9d35-2c7e5a90b3f4';

export function generateId(crypto: Pick<CryptoProvider, 'getRandomBytes'>): string {
  return v4({ random: crypto.getRandomBytes(16) });
}

/** Returns the same UUID for the same `parts` on every device and on the server. */
export function deriveId(...parts: readonly unknown[]): string {
  return v5(JSON.stringify(parts), DERIVED_ID_NAMESPACE);
}

/** Returns the id of the row of `table` whose natural key columns equal `values`. */
export function deriveRowId(
  table: { name: string; naturalKey: readonly string[] | undefined },
  values: Readonly<Record<string, unknown>>,
): string {
  const keyValues = table.naturalKey?.map((columnName) => values[columnName]);
  if (!keyValues || keyValues.includes(undefined)) {
    throw new Error(`deriveRowId requires a value for each naturalKey column of table "${table.name}"`);
  }
  return deriveId(table.name, ...keyValues);
}
