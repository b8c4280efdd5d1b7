import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RefusalError } from '../../../sync/errors';
import type { SyncClient } from '../../../sync/sync-client-types';
import { saveMinutes } from './commands';
import type { MinutesRevision } from './unsaved-text';

/** The longest that typed text stays only in memory. */
const AUTOSAVE_DELAY_MS = 800;

interface AutosaveState {
  /** Typed text that the replica does not show yet. */
  draftBody: string | null;
  /** Why `draftBody` could not be saved. */
  error: unknown;
}

export interface MinutesAutosave {
  state: StoreApi<AutosaveState>;
  /** `visibleRevisionId` is the revision that the editor shows. It becomes the base if there is no draft yet. */
  setBody: (body: string, visibleRevisionId: string | null) => void;
  /** Saves now. Never rejects. */
  flush: () => Promise<void>;
  /** Saves now, and passes a draft that still cannot be saved to `onRejected`. */
  close: () => Promise<void>;
}

/** `onRejected` receives text that leaves the editor without reaching the outbox, so that it can be offered back. */
export function createMinutesAutosave(
  sync: Pick<SyncClient, 'execute' | 'generateId'>,
  meetingId: string,
  onRejected: (revision: MinutesRevision) => void,
): MinutesAutosave {
  const state = createStore<AutosaveState>(() => ({ draftBody: null, error: null }));
  const mutex = new Mutex();
  let baseRevisionId: string | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function saveDraft(isLastAttempt: boolean): Promise<void> {
    clearTimeout(timeout);
    timeout = undefined;
    const body = state.getState().draftBody;
    if (body === null) return;
    const revision = { meetingId, body, baseRevisionId, revisionId: sync.generateId() };
    try {
      await sync.execute(saveMinutes, revision);
      baseRevisionId = revision.revisionId;
      state.setState(({ draftBody }) => ({ draftBody: draftBody === body ? null : draftBody, error: null }));
    } catch (error) {
      const canRetry = !isLastAttempt && !(error instanceof RefusalError);
      if (canRetry) return state.setState({ error });
      onRejected({ ...revision, body: state.getState().draftBody ?? body });
      state.setState({ draftBody: null, error: null });
    }
  }

  const flush = (): Promise<void> => mutex.runExclusive(() => saveDraft(false));
  return {
    state,
    setBody(body, visibleRevisionId) {
      if (state.getState().draftBody === null) baseRevisionId = visibleRevisionId;
      state.setState({ draftBody: body });
      timeout ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
    },
    flush,
    close: () => mutex.runExclusive(() => saveDraft(true)),
  };
}
