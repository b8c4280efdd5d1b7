import { applyChange } from '../changes';
import type { Command, Reader } from '../command';
import { ConnectionRequiredError } from '../errors';
import type { RowVisitor } from '../sync-client-types';
import { forums, members } from '../system-tables';
import { getPartition, createRowPredicate, type AnyTable, type RawRow, type ReadableRow } from '../table';
import type { ConfirmedRows, RowScan } from './confirmed-rows';

/** Sorts pending rows after every confirmed row. */
const FIRST_PENDING_SEQUENCE = 2 ** 52;

/** The confirmed rows with the changes of pending commands on top. */
export class Overlay implements Reader {
  /** `null` marks a pending deletion. */
  private readonly pendingRows = new Map<AnyTable, Map<string, RawRow | null>>();
  private nextSequence = FIRST_PENDING_SEQUENCE;

  constructor(
    private readonly confirmed: ConfirmedRows,
    private readonly identity: { forumId: string; memberId: string },
  ) {}

  get changedTables(): AnyTable[] {
    return [...this.pendingRows.keys()];
  }

  clone(): Overlay {
    const copy = new Overlay(this.confirmed, this.identity);
    for (const [table, rows] of this.pendingRows) copy.pendingRows.set(table, new Map(rows));
    copy.nextSequence = this.nextSequence;
    return copy;
  }

  /** Runs `command` and adds its changes. A refusal adds nothing. */
  async applyCommand(command: Command, args: unknown, now: string): Promise<void> {
    const actor = await this.getRow(members, this.identity.memberId);
    const forum = await this.getRow(forums, this.identity.forumId);
    if (!actor || !forum) throw new ConnectionRequiredError();

    for (const change of await command.run({ read: this, actor, forum, now }, args)) {
      const { table, id } = change;
      if (table.loading === 'never') continue;
      const previous: RawRow | undefined = change.type === 'insert' ? undefined : await this.getRow(table, id);
      const row = applyChange(previous, change, { version: previous?.version ?? 0, sequence: this.nextSequence++ });
      const rows = this.pendingRows.get(table) ?? new Map<string, RawRow | null>();
      this.pendingRows.set(table, rows.set(id, row ? { ...row, pending: true } : null));
    }
  }

  getRow = async <T extends AnyTable>(table: T, id: string): Promise<ReadableRow<T> | undefined> => {
    let row = this.pendingRows.get(table)?.get(id);
    if (row === null) return undefined;
    if (table.loading === 'paged') row ??= await this.confirmed.findPagedRow(table, id);
    else row ??= (await this.confirmed.loadWholeTable(table)).get(id);
    return row as ReadableRow<T> | undefined;
  };

  listRows = async <T extends AnyTable>(table: T, where: object = {}): Promise<readonly ReadableRow<T>[]> => {
    const includesRow = createRowPredicate(where);
    if (table.loading !== 'paged') {
      const rows = this.mergeWholeTable(table, await this.confirmed.loadWholeTable(table));
      return rows.filter(includesRow) as ReadableRow<T>[];
    }
    const hasPartition = table.partitionBy !== undefined && table.partitionBy in where;
    const partition = hasPartition ? getPartition(table, where as RawRow) : undefined;
    const scan = { partition, before: Infinity, after: -1, minCount: Infinity, includesRow };
    return (await this.scanPagedRows(table, { ...scan, order: 'oldest-first' })) as ReadableRow<T>[];
  };

  /** Returns the rows of an eager or lazy table in creation order. */
  mergeWholeTable(table: AnyTable, confirmedRows: ReadonlyMap<string, RawRow>): RawRow[] {
    const pendingRows = this.pendingRows.get(table);
    if (!pendingRows) return [...confirmedRows.values()];
    return [...new Map([...confirmedRows, ...pendingRows]).values()].filter((row) => row !== null);
  }

  /** Visits all rows of a paged table, newest first: the pending insertions, then the confirmed rows as edited. */
  async visitPagedRows(table: AnyTable, visitRows: RowVisitor<RawRow>): Promise<void> {
    const pendingRows = this.pendingRows.get(table) ?? new Map<string, RawRow | null>();
    const isInsertion = (row: RawRow): boolean => row.sequence >= FIRST_PENDING_SEQUENCE;
    const insertions = [...pendingRows.values()].filter((row) => row !== null).filter(isInsertion);
    if (!(await visitRows(insertions.reverse()))) return;
    await this.confirmed.visitPagedRows(table, (rows) => {
      const editedRows = rows.flatMap((row) => (pendingRows.has(row.id) ? (pendingRows.get(row.id) ?? []) : row));
      // An insertion that the server confirms during the scan has been visited already.
      return visitRows(editedRows.filter((row) => !isInsertion(row)));
    });
  }

  /** Returns the rows of a paged table that `scan` selects, in `scan.order`. */
  async scanPagedRows(table: AnyTable, scan: RowScan): Promise<RawRow[]> {
    const pendingRows = this.pendingRows.get(table);
    const isSelected = (row: RawRow): boolean =>
      row.sequence > scan.after && row.sequence < scan.before && scan.includesRow(row);
    const includesRow = (row: RawRow): boolean => !pendingRows?.has(row.id) && isSelected(row);
    const rows = await this.confirmed.scanPagedRows(table, { ...scan, includesRow });
    for (const row of pendingRows?.values() ?? []) {
      const isInPartition = row && (scan.partition === undefined || scan.partition === getPartition(table, row));
      if (isInPartition && isSelected(row)) rows.push(row);
    }
    rows.sort((first, second) => first.sequence - second.sequence);
    return scan.order === 'oldest-first' ? rows : rows.reverse();
  }
}
