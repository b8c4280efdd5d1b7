import { deriveRowId } from './ids';
import { SealedValue } from './sealed';
import type { AnyTable, RawRow, WritableValues } from './table';

export interface Change {
  type: 'insert' | 'update' | 'upsert' | 'delete';
  table: AnyTable;
  id: string;
  values: Readonly<Record<string, unknown>>;
}

/** `id` is required unless the table declares a `naturalKey`. */
type NewRow<T extends AnyTable> = WritableValues<T> & { id?: string };

function getNewRowId(table: AnyTable, values: { id?: string }): string {
  return table.naturalKey || values.id === undefined ? deriveRowId(table, values) : values.id;
}

/** Creates a row. The server refuses the command if the id exists. */
export function insertRow<T extends AnyTable>(table: T, values: NewRow<T>): Change {
  return { type: 'insert', table, id: getNewRowId(table, values), values };
}

/** Creates a row, or replaces the values of the row with the same id. */
export function upsertRow<T extends AnyTable>(table: T, values: NewRow<T>): Change {
  return { type: 'upsert', table, id: getNewRowId(table, values), values };
}

/** Sets the columns whose value is not `undefined`. Has no effect if the row does not exist. */
export function updateRow<T extends AnyTable>(table: T, id: string, values: Partial<WritableValues<T>>): Change {
  return { type: 'update', table, id, values };
}

export function deleteRow(table: AnyTable, id: string): Change {
  return { type: 'delete', table, id, values: {} };
}

/** A value stored anywhere but where it was sealed for could never be opened, so a mismatch is a programming error. */
function unwrapSealedValue({ table, id }: Change, columnName: string, value: unknown): unknown {
  const isBoundToColumn =
    value instanceof SealedValue && value.table === table && value.columnName === columnName && value.rowId === id;
  if (!isBoundToColumn) {
    throw new Error(`${table.name}.${columnName} requires the sealed argument declared for that column and row id`);
  }
  return 'ciphertext' in value.content ? value.content.ciphertext : value.content.plaintext;
}

/** Returns the row after `change`. Only declared columns are copied, so an extra argument never reaches a row. */
export function applyChange(
  previous: RawRow | undefined,
  change: Change,
  position: { version: number; sequence: number },
): RawRow | undefined {
  if (change.type === 'delete' || (change.type === 'update' && !previous)) return undefined;
  const { table, id, values } = change;
  const row: RawRow = { ...previous, id, version: position.version, sequence: previous?.sequence ?? position.sequence };
  for (const columnName of table.columnNames) {
    if (values[columnName] !== undefined) row[columnName] = values[columnName];
  }
  for (const [columnName] of table.sealedColumns) {
    if (values[columnName] !== undefined) row[columnName] = unwrapSealedValue(change, columnName, values[columnName]);
  }
  if (previous && table.partitionBy && previous[table.partitionBy] !== row[table.partitionBy]) {
    throw new Error(`${table.name}.${table.partitionBy} is the partition column and is immutable`);
  }
  return row;
}
