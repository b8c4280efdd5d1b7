import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { mapDimensions, type Dimension, type Scores } from '@forum/core/features/wellness/scores';
import { getPlainDate } from '@forum/core/time/plain-date';
import { useState } from 'react';
import { useSync } from '@/data/sync-context';
import { useDeviceValue } from '@/data/use-device-value';
import { useToday } from '@/data/use-now';
import { useDevice } from '@/device/device-context';
import { useCheckIns } from './use-check-ins';

const DEFAULT_SCORES = mapDimensions(() => 5);
const PREFILL_DAY_COUNT = 7;

interface CheckInDraft {
  isLoading: boolean;
  hasCheckedInToday: boolean;
  scores: Scores;
  note: string;
  setScore: (dimension: Dimension, score: number) => void;
  setNote: (note: string) => void;
  saveDraft: () => Promise<void>;
}

/** Today's unsaved edits, on top of the week's latest scores. The note is stored on the device as it is typed. */
export function useCheckInDraft(): CheckInDraft {
  const sync = useSync();
  const { clock, haptics, localization } = useDevice();
  const today = useToday();
  const [editedNote, setEditedNote] = useDeviceValue<string | null>('wellness/unsaved-note', null);
  const [editedScores, setEditedScores] = useState<Partial<Scores>>({});
  const recentCheckIns = useCheckIns(today, PREFILL_DAY_COUNT);

  const latestCheckIn = recentCheckIns?.at(-1);
  const hasCheckedInToday = latestCheckIn?.date === today;
  const scores = { ...(latestCheckIn?.scores ?? DEFAULT_SCORES), ...editedScores };
  const note = editedNote ?? (hasCheckedInToday ? latestCheckIn.note : '');

  function setScore(dimension: Dimension, score: number): void {
    if (score !== scores[dimension]) haptics.playFeedback('selection');
    setEditedScores((previous) => (previous[dimension] === score ? previous : { ...previous, [dimension]: score }));
  }

  async function saveDraft(): Promise<void> {
    // `today` refreshes once a minute, so just after midnight it can still name yesterday.
    const date = getPlainDate(clock.now(), localization.getTimeZone());
    await saveCheckIn(sync, { date, scores, note });
    haptics.playFeedback('success');
    setEditedScores({});
    setEditedNote(null);
  }

  return { isLoading: !recentCheckIns, hasCheckedInToday, scores, note, setScore, setNote: setEditedNote, saveDraft };
}
