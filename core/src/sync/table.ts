import * as z from '../zod';
import { idSchema } from './column-types';
import { createSealedArgSchema, SealedColumn, type SealedValue } from './sealed';

type Columns = Record<string, z.ZodType | SealedColumn>;

interface SystemColumns {
  id: string;
  /** The forum version that last changed the row. */
  version: number;
  /** Creation order, assigned by the server and unique within the forum. */
  sequence: number;
}

/** A row of an unspecified table. */
export type RawRow = SystemColumns & Record<string, unknown>;

type ReadableValues<C extends Columns> = {
  [Name in keyof C as C[Name] extends SealedColumn ? never : Name]: z.output<C[Name]>;
};

type OpenedValues<C extends Columns> = {
  [Name in keyof C]: C[Name] extends SealedColumn<infer Schema> ? z.output<Schema> : z.output<C[Name]>;
};

type ArgShape<C extends Columns> = { id: typeof idSchema } & {
  [Name in keyof C]: C[Name] extends SealedColumn<infer Schema>
    ? z.ZodType<SealedValue, z.input<Schema>>
    : Extract<C[Name], z.ZodType>;
};

/** A row as screens see it: sealed columns opened, and `pending` set until the server confirms its last change. */
export type Row<T extends AnyTable> = SystemColumns & OpenedValues<T['columns']> & { pending?: true };

/** A row as commands and the server see it: without its sealed columns. */
export type ReadableRow<T extends AnyTable> = SystemColumns & ReadableValues<T['columns']>;

/** The values that a command writes. A sealed column takes the sealed argument declared for it. */
export type WritableValues<T extends AnyTable> = {
  [Name in keyof T['columns']]: T['columns'][Name] extends SealedColumn ? SealedValue : z.output<T['columns'][Name]>;
};

/** Equality conditions on scalar readable columns. */
export type Where<T extends AnyTable> = Partial<ReadableValues<T['columns']>>;

/** The ids of the members who receive a row, or `null` for the whole forum. */
export type Audience = readonly string[] | null;

/** Stands for the current Moderator in an `Audience`. */
export const MODERATOR_AUDIENCE_ID = '00000000-0000-0000-0000-000000000000';

type AudienceOption = 'forum' | 'moderator' | 'server' | readonly string[];

interface TableOptions<C extends Columns> {
  columns: C;
  /** Who receives the rows. `'server'` rows reach no device. A function may return member ids. */
  audience: Extract<AudienceOption, string> | ((row: ReadableValues<NoInfer<C>>) => AudienceOption);
  /**
   * When a device reads the table into memory: whole at start (`'eager'`, the default, for what Home shows), whole at
   * first use (`'lazy'`), or newest first by page (`'paged'`, for tables that grow daily).
   */
  loading?: 'eager' | 'lazy' | 'paged';
  /** For a paged table: the immutable column whose value selects a list, such as a thread's id. */
  partitionBy?: keyof ReadableValues<NoInfer<C>> & string;
  /** For a paged table that Home reads: a new device requests its newest rows before those of other paged tables. */
  backfillFirst?: boolean;
  /** The columns that identify a row. Its id is `deriveRowId(table, values)`. */
  naturalKey?: readonly (keyof ReadableValues<NoInfer<C>> & string)[];
}

export class AnyTable {
  readonly columnNames: readonly string[];
  readonly sealedColumns: readonly (readonly [name: string, column: SealedColumn])[];

  constructor(
    readonly name: string,
    readonly columns: Columns,
    readonly getAudience: (row: RawRow) => Audience,
    readonly loading: 'eager' | 'lazy' | 'paged' | 'never',
    readonly partitionBy: string | undefined,
    readonly naturalKey: readonly string[] | undefined,
    readonly backfillFirst: boolean,
  ) {
    this.columnNames = Object.keys(columns);
    this.sealedColumns = Object.entries(columns).filter(
      (entry): entry is [string, SealedColumn] => entry[1] instanceof SealedColumn,
    );
  }
}

export interface Table<C extends Columns> extends AnyTable {
  readonly columns: C;
  /** `id` and every column as command arguments: `table.args.pick({ id: true, text: true })`. */
  readonly args: z.ZodObject<ArgShape<C>>;
}

function resolveAudience(option: AudienceOption): Audience {
  if (option === 'forum') return null;
  if (option === 'moderator') return [MODERATOR_AUDIENCE_ID];
  return option === 'server' ? [] : option;
}

export function defineTable<C extends Columns>(name: string, options: TableOptions<C>): Table<C> {
  const { audience, columns, partitionBy, naturalKey, backfillFirst = false } = options;
  const getAudience = (row: RawRow): Audience =>
    resolveAudience(typeof audience === 'function' ? audience(row as ReadableValues<C>) : audience);
  const loading = audience === 'server' ? 'never' : (options.loading ?? 'eager');
  const table = new AnyTable(name, columns, getAudience, loading, partitionBy, naturalKey, backfillFirst);

  const argShape: Record<string, z.ZodType> = { id: idSchema };
  for (const [columnName, column] of Object.entries(columns)) {
    argShape[columnName] = column instanceof SealedColumn ? createSealedArgSchema(table, columnName, column) : column;
  }
  return Object.assign(table, { columns, args: z.object(argShape as ArgShape<C>) }) as Table<C>;
}

export function createRowPredicate(where: object): (row: Readonly<Record<string, unknown>>) => boolean {
  const conditions = Object.entries(where);
  return (row) => conditions.every(([columnName, value]) => row[columnName] === value);
}

/** Returns the value of the row's partition column, or `''` if `table` has none. */
export function getPartition(table: AnyTable, row: Readonly<Record<string, unknown>>): string {
  return table.partitionBy === undefined ? '' : String(row[table.partitionBy]);
}
