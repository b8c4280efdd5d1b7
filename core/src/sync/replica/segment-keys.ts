import { MAX_CHANGES_PER_COMMIT, type RowLocator } from '../protocol';
import type { AnyTable } from '../table';

// A device stores rows in segments, so that one decryption yields many rows. These keys are part of the stored format.
//   sync/rows/<table>/<first digit of the id>            a sixteenth of an eager or lazy table
//   sync/rows/<table>/<segment number>/<partition>       the rows of a paged table created in 128 consecutive versions
//   sync/ids/<table>/<segment number less its last digit> the id index of sixteen segment numbers

export const SEGMENT_PREFIX = 'sync/rows/';
export const ID_INDEX_PREFIX = 'sync/ids/';

const SEQUENCES_PER_SEGMENT = 128 * MAX_CHANGES_PER_COMMIT;
const HEX_DIGITS = [...'0123456789abcdef'];

export function getSegmentNumber(sequence: number): number {
  return Math.floor(sequence / SEQUENCES_PER_SEGMENT);
}

export function getSegmentKey(table: AnyTable, { id, sequence, partition }: RowLocator): string {
  if (table.loading !== 'paged') return `${SEGMENT_PREFIX}${table.name}/${id.charAt(0)}`;
  const segmentNumber = getSegmentNumber(sequence).toString(16).padStart(8, '0');
  return `${SEGMENT_PREFIX}${table.name}/${segmentNumber}/${encodeURIComponent(partition)}`;
}

export function listWholeTableSegmentKeys(table: AnyTable): string[] {
  return HEX_DIGITS.map((digit) => `${SEGMENT_PREFIX}${table.name}/${digit}`);
}

export interface SegmentLocation {
  key: string;
  tableName: string;
  segmentNumber: number;
  partition: string;
}

export function parseSegmentKey(key: string): SegmentLocation {
  const [tableName = '', segmentNumber = '', partition = ''] = key.slice(SEGMENT_PREFIX.length).split('/');
  return { key, tableName, segmentNumber: parseInt(segmentNumber, 16), partition: decodeURIComponent(partition) };
}

export function getIdIndexKey(segmentKey: string): string {
  const { tableName, segmentNumber } = parseSegmentKey(segmentKey);
  return `${ID_INDEX_PREFIX}${tableName}/${Math.floor(segmentNumber / 16).toString(16)}`;
}
