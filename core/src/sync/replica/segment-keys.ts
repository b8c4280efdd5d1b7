import { MAX_CHANGES_PER_COMMIT, type RowLocator } from '../protocol';
import type { AnyTable } from '../table';

// A device stores rows in segments, so that one decryption yields many rows. These keys are part of the stored format.
//   sync/rows/<table>/all                                an eager table, which every start reads whole
//   sync/rows/<table>/<first digit of the id>            a sixteenth of a lazy table
//   sync/rows/<table>/<segment number>/<partition>       the rows of a paged table created in 128 consecutive versions
//   sync/ids/<table>/<segment number less its last digit> the id index of sixteen segment numbers
//   sync/segments/<table>                                the list of a paged table's segments

export const SEGMENT_PREFIX = 'sync/rows/';
export const ID_INDEX_PREFIX = 'sync/ids/';
export const SEGMENT_LIST_PREFIX = 'sync/segments/';

const SEQUENCES_PER_SEGMENT = 128 * MAX_CHANGES_PER_COMMIT;
const EAGER_SEGMENT_NAME = 'all';
const HEX_DIGITS = [...'0123456789abcdef'];

export function getSegmentNumber(sequence: number): number {
  return Math.floor(sequence / SEQUENCES_PER_SEGMENT);
}

export function getPagedSegmentKey(table: AnyTable, segmentNumber: number, partition: string): string {
  return `${SEGMENT_PREFIX}${table.name}/${segmentNumber.toString(16).padStart(8, '0')}/${encodeURIComponent(partition)}`;
}

export function getSegmentKey(table: AnyTable, { id, sequence, partition }: RowLocator): string {
  if (table.loading === 'paged') return getPagedSegmentKey(table, getSegmentNumber(sequence), partition);
  return `${SEGMENT_PREFIX}${table.name}/${table.loading === 'eager' ? EAGER_SEGMENT_NAME : id.charAt(0)}`;
}

export function listWholeTableSegmentKeys(table: AnyTable): string[] {
  const segmentNames = table.loading === 'eager' ? [EAGER_SEGMENT_NAME] : HEX_DIGITS;
  return segmentNames.map((segmentName) => `${SEGMENT_PREFIX}${table.name}/${segmentName}`);
}

/** `segmentNumber` and `partition` are meaningful only for a paged table. */
export function parseSegmentKey(key: string): { tableName: string; segmentNumber: number; partition: string } {
  const [tableName = '', segmentNumber = '', partition = ''] = key.slice(SEGMENT_PREFIX.length).split('/');
  return { tableName, segmentNumber: parseInt(segmentNumber, 16), partition: decodeURIComponent(partition) };
}

export function getSegmentListKey(table: AnyTable): string {
  return SEGMENT_LIST_PREFIX + table.name;
}

export function getIdIndexKey(segmentKey: string): string {
  const { tableName, segmentNumber } = parseSegmentKey(segmentKey);
  return `${ID_INDEX_PREFIX}${tableName}/${Math.floor(segmentNumber / 16).toString(16)}`;
}
