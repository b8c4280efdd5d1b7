import type { UpdateContent } from '@forum/core/features/updates/content';
import { DraftEditor, type DraftEditorState } from '@forum/core/features/updates/draft-editor';
import { toUpdateContent } from '@forum/core/features/updates/draft-fields';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSync } from '@/data/sync-context';
import { useUnloadWarning } from '@/data/use-unload-warning';
import { useDevice } from '@/device/device-context';

type DraftActions = Pick<DraftEditor, 'setValues' | 'resolveConflict' | 'flush' | 'unshareUpdate' | 'deleteUpdate'>;

/** Read a field from `values`, and change any fields with `setValues`, which autosaves. */
export interface UpdateEditor extends DraftEditorState, DraftActions {
  /** Keeps its identity, for components that subscribe to single fields. */
  draft: DraftEditor;
  month: string;
  /** `values` as the forum would read them. */
  content: UpdateContent;
  /** Whether the update is shared and the draft differs from the forum's copy. */
  hasUnsharedEdits: boolean;
}

/** `month` must not change while the component is mounted. */
export function useUpdateEditor(month: string): UpdateEditor {
  const sync = useSync();
  const { lifecycle } = useDevice();
  const [draft] = useState(() => new DraftEditor(sync, month));
  useEffect(() => draft.start(), [draft]);
  useEffect(() => lifecycle.subscribeToActivity(() => void draft.flush()), [lifecycle, draft]);

  const state = useStore(draft.state);
  useUnloadWarning(state.isDirty);

  const content = toUpdateContent(state.values);
  const hasUnsharedEdits = state.shared !== undefined && !isEqual(content, state.shared.content);
  const { setValues, resolveConflict, flush, unshareUpdate, deleteUpdate } = draft;
  return {
    ...state,
    draft,
    month,
    content,
    hasUnsharedEdits,
    setValues,
    resolveConflict,
    flush,
    unshareUpdate,
    deleteUpdate,
  };
}
