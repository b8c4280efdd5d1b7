import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit/array/sortBy';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform';
import type { SyncClient } from '../../sync/sync-client-types';
import { deleteUpdate, saveDraft, unshareUpdate } from './commands';
import { getDraftValues, listConflicts, readDraft, type DraftConflict, type StoredDraft } from './draft';
import {
  EMPTY_DRAFT,
  fieldEntrySchema,
  listFieldEntries,
  type DraftField,
  type DraftValues,
  type FieldEntry,
} from './draft-fields';
import { draftRevisions, sharedUpdates, type SharedUpdate } from './tables';

/** The longest that typed text stays only in memory. */
const AUTOSAVE_DELAY_MS = 800;

export interface DraftEditorState {
  isLoading: boolean;
  /** The stored draft with the unsaved edits on top. */
  values: DraftValues;
  conflicts: readonly DraftConflict[];
  shared: SharedUpdate | undefined;
  /** Whether an edit is only in memory. */
  isDirty: boolean;
  /** Why the last save or read failed, else `null`. */
  error: unknown;
}

/** Edits and autosaves the member's draft of one month, while following the changes of their other devices. */
export class DraftEditor {
  readonly state = createStore<DraftEditorState>(() => ({
    isLoading: true,
    values: EMPTY_DRAFT,
    conflicts: [],
    shared: undefined,
    isDirty: false,
    error: null,
  }));

  private stored: StoredDraft = { revisions: [], shared: undefined };
  private edits: Partial<DraftValues> = {};
  /** Per field, the revisions that this editor's text descends from. A save replaces only these. */
  private readonly baseIds = new Map<DraftField, string[]>();
  private readonly mutex = new Mutex();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly sync: SyncClient,
    readonly month: string,
  ) {}

  /** Loads the draft and follows its changes. The returned function saves what is left. */
  start(): Unsubscribe {
    const reload = (): void => void this.runReportingErrors(() => this.reloadDraft());
    const subscriptions = [draftRevisions, sharedUpdates].map((table) => this.sync.subscribeToTable(table, reload));
    reload();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      void this.flush();
    };
  }

  setValues = (values: Partial<DraftValues>): void => {
    this.copySharedToDraft();
    const visibleValues = this.state.getState().values;
    for (const { field, value } of listFieldEntries(values)) {
      if (!isEqual(value, visibleValues[field])) this.recordEdit(field, value, [visibleValues[field]]);
    }
    this.publishState();
  };

  /** Replaces every value in `conflict` with `value`. */
  resolveConflict = ({ field, values }: DraftConflict, value: FieldEntry['value']): void => {
    this.recordEdit(field, value, values);
    this.publishState();
  };

  /** Saves now, and resolves to whether it succeeded. After a failure the edits stay in `state`. */
  flush = (): Promise<boolean> => this.runReportingErrors(() => this.saveEdits());

  unshareUpdate = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      this.copySharedToDraft();
      await this.saveEdits();
      await this.sync.execute(unshareUpdate, { month: this.month });
    });

  deleteUpdate = (): Promise<void> =>
    this.mutex.runExclusive(async () => {
      const revisionIds = this.stored.revisions.map(({ id }) => id);
      await this.sync.execute(deleteUpdate, { month: this.month, revisionIds });
      this.edits = {};
      await this.reloadDraft();
    });

  /** `seenValues` are the values of `field` that the member had in view, and so may be replaced. */
  private recordEdit(field: DraftField, value: FieldEntry['value'], seenValues: readonly unknown[]): void {
    const seenIds = this.stored.revisions
      .filter(({ entry }) => entry.field === field && seenValues.some((seen) => isEqual(seen, entry.value)))
      .map(({ id }) => id);
    const earlierIds = field in this.edits ? (this.baseIds.get(field) ?? []) : [];
    this.baseIds.set(field, [...new Set([...earlierIds, ...seenIds])]);
    this.edits = { ...this.edits, [field]: value };
    this.timeout ??= setTimeout(this.flush, AUTOSAVE_DELAY_MS);
  }

  /** A draft that is shown from the shared copy must be stored in full before either of them changes. */
  private copySharedToDraft(): void {
    if (this.stored.revisions.length > 0) return;
    for (const { field, value } of listFieldEntries(getDraftValues(this.stored))) {
      if (!(field in this.edits) && !isEqual(value, EMPTY_DRAFT[field])) this.recordEdit(field, value, []);
    }
  }

  private async saveEdits(): Promise<void> {
    clearTimeout(this.timeout);
    this.timeout = undefined;
    const results = listFieldEntries(this.edits).map((entry) => fieldEntrySchema.safeParse(entry));
    const validEntries = results.flatMap(({ data }) => data ?? []);
    if (validEntries.length > 0) await this.saveEntries(validEntries);
    await this.reloadDraft(validEntries);
    // Thrown last, so that one over-long field does not keep the others from being saved.
    const validationError = results.find(({ error }) => error)?.error;
    if (validationError) throw validationError;
    this.state.setState({ error: null });
  }

  private async saveEntries(entries: readonly FieldEntry[]): Promise<void> {
    const revisions = entries.map((entry) => ({ id: this.sync.generateId(), entry }));
    const replacedIds = entries.flatMap(({ field }) => this.baseIds.get(field) ?? []);
    await this.sync.execute(saveDraft, { month: this.month, revisions, replacedIds });
    for (const { id, entry } of revisions) {
      const idsSeenMeanwhile = this.baseIds.get(entry.field)?.filter((baseId) => !replacedIds.includes(baseId)) ?? [];
      this.baseIds.set(entry.field, [...idsSeenMeanwhile, id]);
    }
  }

  /** Drops each edit that still equals its entry in `savedEntries`, in the same step that shows the stored value. */
  private async reloadDraft(savedEntries: readonly FieldEntry[] = []): Promise<void> {
    const { revisions, shared } = await readDraft(this.sync, this.month);
    // The last revision of a field is the visible one. A concurrent revision must not displace this editor's text.
    const ownIds = [...this.baseIds.values()].flat();
    this.stored = { revisions: sortBy(revisions, [({ id }) => Number(ownIds.includes(id))]), shared };
    const unchangedEntries = savedEntries.filter(({ field, value }) => isEqual(this.edits[field], value));
    this.edits = omit(
      this.edits,
      unchangedEntries.map(({ field }) => field),
    );
    this.publishState();
  }

  private publishState(): void {
    const editEntries = listFieldEntries(this.edits);
    const replacedIds = editEntries.flatMap(({ field }) => this.baseIds.get(field) ?? []);
    const keptEntries = this.stored.revisions.filter(({ id }) => !replacedIds.includes(id)).map(({ entry }) => entry);
    const isDirty = editEntries.length > 0;
    this.state.setState(({ error }) => ({
      isLoading: false,
      values: { ...getDraftValues(this.stored), ...this.edits },
      conflicts: listConflicts([...keptEntries, ...editEntries]),
      shared: this.stored.shared,
      isDirty,
      error: isDirty ? error : null,
    }));
  }

  private async runReportingErrors(task: () => Promise<void>): Promise<boolean> {
    try {
      await this.mutex.runExclusive(task);
      return true;
    } catch (error) {
      this.state.setState({ error });
      return false;
    }
  }
}
