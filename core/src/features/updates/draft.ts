import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { SyncClient } from '../../sync/sync-client-types';
import { getSharedUpdateId } from './commands';
import { isUpdateEmpty, type UpdateContent } from './content';
import {
  EMPTY_DRAFT,
  toDraftValues,
  toUpdateContent,
  type DraftField,
  type DraftValues,
  type FieldEntry,
} from './draft-fields';
import { draftRevisions, sharedUpdates, type DraftRevision, type SharedUpdate } from './tables';

/** The member's own rows for one month. */
export interface StoredDraft {
  /** In creation order. */
  revisions: readonly Pick<DraftRevision, 'id' | 'entry' | 'pending'>[];
  shared: SharedUpdate | undefined;
}

/** A field that two devices changed concurrently. */
export interface DraftConflict {
  field: DraftField;
  /** The distinct values, oldest first. */
  values: FieldEntry['value'][];
}

export interface OwnUpdate {
  month: string;
  /** The draft, which includes edits that the shared copy lacks. */
  content: UpdateContent;
  shared: SharedUpdate | undefined;
}

export async function readDraft(sync: SyncClient, month: string): Promise<StoredDraft> {
  const [revisions, shared] = await Promise.all([
    sync.listRows(draftRevisions, { month }),
    sync.getRow(sharedUpdates, getSharedUpdateId(sync.memberId, month)),
  ]);
  return { revisions, shared };
}

/** Returns each field's newest value. Without a readable revision, as after a lost key, the shared copy is used. */
export function getDraftValues({ revisions, shared }: StoredDraft): DraftValues {
  if (revisions.length === 0 && shared) return toDraftValues(shared.content);
  return { ...EMPTY_DRAFT, ...Object.fromEntries(revisions.map(({ entry }) => [entry.field, entry.value])) };
}

export function listConflicts(entries: readonly FieldEntry[]): DraftConflict[] {
  return Object.entries(groupBy(entries, ({ field }) => field))
    .map(([field, fieldEntries]) => ({
      field: field as DraftField,
      values: uniqWith(
        fieldEntries.map(({ value }) => value),
        isEqual,
      ),
    }))
    .filter(({ values }) => values.length > 1);
}

/** Returns the member's non-empty updates among `months`, in that order. */
export async function readOwnUpdates(sync: SyncClient, months: readonly string[]): Promise<OwnUpdate[]> {
  const updates = months.map(async (month) => {
    const draft = await readDraft(sync, month);
    return { month, content: toUpdateContent(getDraftValues(draft)), shared: draft.shared };
  });
  return (await Promise.all(updates)).filter(({ content, shared }) => shared !== undefined || !isUpdateEmpty(content));
}

/** Returns every update of the member, oldest first. It reads both tables in full, so it is for exports. */
export async function readAllOwnUpdates(sync: SyncClient): Promise<OwnUpdate[]> {
  const where = { memberId: sync.memberId };
  const rows = [...(await sync.listRows(draftRevisions, where)), ...(await sync.listRows(sharedUpdates, where))];
  return readOwnUpdates(sync, uniq(rows.map(({ month }) => month)).sort());
}
