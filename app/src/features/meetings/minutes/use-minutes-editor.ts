import { createMinutesAutosave } from '@forum/core/features/meetings/minutes/autosave';
import { canWriteMinutes } from '@forum/core/features/meetings/minutes/commands';
import type { Minutes } from '@forum/core/features/meetings/minutes/tables';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useDescribeError } from '@/data/failure';
import { useSync } from '@/data/sync-context';
import { useUnloadWarning } from '@/data/use-unload-warning';
import { useMentionCompletion, type MentionCompletionState } from './use-mention-completion';
import { useMinutes } from './use-minutes';
import { useRejectedRevisions } from './use-rejected-revisions';

export interface MinutesEditor extends MentionCompletionState {
  minutes: Minutes | undefined;
  /** The text as typed, which may be ahead of `minutes`. */
  body: string;
  canWrite: boolean;
  isDirty: boolean;
  errorMessage: string | undefined;
  setBody: (body: string) => void;
  flush: () => Promise<void>;
}

/** `meetingId` must not change while the component is mounted. */
export function useMinutesEditor(meetingId: string): MinutesEditor {
  const sync = useSync();
  const describeError = useDescribeError();
  const minutes = useMinutes(meetingId);
  const [rejectedRevisions, setRejectedRevisions] = useRejectedRevisions(meetingId);

  const rejectedRevisionsRef = useRef(rejectedRevisions);
  useEffect(() => {
    rejectedRevisionsRef.current = rejectedRevisions;
  }, [rejectedRevisions]);
  const [autosave] = useState(() =>
    createMinutesAutosave(sync, meetingId, (revision) =>
      setRejectedRevisions([...rejectedRevisionsRef.current, revision]),
    ),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void autosave.flush());
    return () => {
      subscription.remove();
      void autosave.close();
    };
  }, [autosave]);

  const { draftBody, error } = useStore(autosave.state);
  const errorMessage = useMemo(() => (error ? describeError(error).message : undefined), [error, describeError]);
  const isDirty = draftBody !== null;
  useUnloadWarning(isDirty);

  const body = draftBody ?? minutes?.body ?? '';
  const setBody = (nextBody: string): void => autosave.setBody(nextBody, minutes?.revisionId ?? null);
  const canWrite = canWriteMinutes(minutes, sync.memberId);
  return {
    ...useMentionCompletion(body, setBody),
    minutes,
    body,
    canWrite,
    isDirty,
    errorMessage,
    setBody,
    flush: autosave.flush,
  };
}
